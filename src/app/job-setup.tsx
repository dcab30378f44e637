export { JobSetupScreen as default } from '@/features/job-setup/JobSetupScreen';
