export { BagIdeasScreen as default } from '@/features/bags/BagIdeasScreen';
