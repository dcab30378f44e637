export { SetDownScreen as default } from '@/features/set-down/SetDownScreen';
