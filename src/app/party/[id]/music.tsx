export { MusicScreen as default } from '@/features/ideas/shelfScreens';
