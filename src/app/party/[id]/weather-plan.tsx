export { WeatherPlanScreen as default } from '@/features/weather-plan/WeatherPlanScreen';
