export { AppTabs as default } from '@/features/navigation/AppTabs';
