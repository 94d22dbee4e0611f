export { EditPartyScreen as default } from '@/features/setup/EditPartyScreen';
