export { ThankYousScreen as default } from '@/features/thank-yous/ThankYousScreen';
