export { CostumesScreen as default } from '@/features/ideas/shelfScreens';
