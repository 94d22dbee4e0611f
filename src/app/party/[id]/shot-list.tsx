export { ShotListScreen as default } from '@/features/ideas/shelfScreens';
