export { ArchiveRoute as default } from '@/shell/later';
