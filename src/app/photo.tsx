export { PhotoScreen as default } from '@/features/tag-detail/PhotoScreen';
