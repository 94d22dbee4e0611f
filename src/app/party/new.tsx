export { NewPartyRoute as default } from '@/shell/later';
