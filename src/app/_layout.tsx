export { RootStack as default } from '@/features/navigation/RootStack';
export { RenderErrorScreen as ErrorBoundary } from '@/features/recovery/RenderErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };
