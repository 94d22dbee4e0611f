export { DecorationsScreen as default } from '@/features/ideas/shelfScreens';
