export { EntertainerScreen as default } from '@/features/suppliers/EntertainerScreen';
