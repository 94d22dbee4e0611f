export { ReflectScreen as default } from '@/features/reflect/ReflectScreen';
