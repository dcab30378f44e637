export { TagDetailScreen as default } from '@/features/tag-detail/TagDetailScreen';
