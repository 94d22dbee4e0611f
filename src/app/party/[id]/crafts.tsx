export { CraftsScreen as default } from '@/features/ideas/shelfScreens';
