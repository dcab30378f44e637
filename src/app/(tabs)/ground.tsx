export { GroundScreen as default } from '@/features/ground/GroundScreen';
