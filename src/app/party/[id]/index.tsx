export { HubScreen as default } from '@/features/hub/HubScreen';
