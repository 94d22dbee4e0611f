export { BuzzerScreen as default } from '@/features/buzzer/BuzzerScreen';
