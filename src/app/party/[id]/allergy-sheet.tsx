export { AllergyScreen as default } from '@/features/allergy-sheet/AllergyScreen';
