export { FoodPlannerScreen as default } from '@/features/food-planner/FoodPlannerScreen';
