export { WorkfaceScreen as default } from '@/features/workface/WorkfaceScreen';
