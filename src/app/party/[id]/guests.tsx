export { GuestsScreen as default } from '@/features/guests/GuestsScreen';
