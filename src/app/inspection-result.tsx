export { InspectionResultScreen as default } from '@/features/inspection/InspectionResultScreen';
