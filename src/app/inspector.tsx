export { InspectorScreen as default } from '@/features/settings/InspectorScreen';
