export { SuppliersScreen as default } from '@/features/suppliers/SuppliersScreen';
