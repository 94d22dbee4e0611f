export { PartyDayScreen as default } from '@/features/party-day/PartyDayScreen';
