export { VenueAdvisorScreen as default } from '@/features/venue-advisor/VenueAdvisorScreen';
