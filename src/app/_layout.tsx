export { Mishap as ErrorBoundary, layoutSettings as unstable_settings } from '@/shell/Mishap';
export { Shell as default } from '@/shell/Shell';
