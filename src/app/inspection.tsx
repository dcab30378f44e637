export { InspectionScreen as default } from '@/features/inspection/InspectionScreen';
