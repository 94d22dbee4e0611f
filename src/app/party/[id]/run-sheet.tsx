export { RunSheetScreen as default } from '@/features/run-sheet/RunSheetScreen';
