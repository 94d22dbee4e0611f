export { PartyBagsScreen as default } from '@/features/bags/PartyBagsScreen';
