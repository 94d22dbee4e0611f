export { HubRoute as default } from '@/shell/later';
