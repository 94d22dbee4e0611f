export { CakeScreen as default } from '@/features/cake/CakeScreen';
