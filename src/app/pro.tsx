export { ProRoute as default } from '@/shell/later';
