export { MethodDetailScreen as default } from '@/features/method-detail/MethodDetailScreen';
