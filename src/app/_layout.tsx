export {
  Mishap as ErrorBoundary,
  layoutSettings as unstable_settings,
} from '@/features/shell/Mishap';
export { Shell as default } from '@/features/shell/Shell';
