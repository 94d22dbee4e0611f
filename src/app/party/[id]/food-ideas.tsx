export { FoodIdeasScreen as default } from '@/features/ideas/shelfScreens';
