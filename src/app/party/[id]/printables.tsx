export { PrintablesScreen as default } from '@/features/printables/PrintablesScreen';
