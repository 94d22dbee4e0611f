export { ToolRoute as default } from '@/shell/later';
