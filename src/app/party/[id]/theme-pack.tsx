export { ThemePackScreen as default } from '@/features/ideas/ThemePackScreen';
