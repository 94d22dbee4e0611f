export { GamesScreen as default } from '@/features/ideas/shelfScreens';
