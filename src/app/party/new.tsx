export { NewPartyScreen as default } from '@/features/setup/NewPartyScreen';
