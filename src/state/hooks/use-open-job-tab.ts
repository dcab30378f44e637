import type { Href } from 'expo-router';

import { navigateToTab } from '@/lib/navigation';
import { useCommand } from '@/lib/use-command';

import { useActions } from './use-app-store';

/** Set-Down and Ground show the active job. The returned function activates `jobId` first. */
export function useOpenJobTab(jobId: string): (href: Href) => Promise<void> {
  const { activateJob } = useActions();
  return useCommand(async (href: Href) => {
    await activateJob(jobId);
    navigateToTab(href);
  }).run;
}
