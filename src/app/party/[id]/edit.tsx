export { EditRoute as default } from '@/shell/later';
