import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getTagSubject } from '@/components/report/report-subject';
import { shareReport } from '@/components/report/share-report';
import type { JobRecord } from '@/domain/record-types';
import { getInspectionRoute } from '@/lib/routes';
import { useServices } from '@/lib/services-context';
import { formatSharedFileName } from '@/lib/shared-file-name';
import { useCommand } from '@/lib/use-command';
import { useActions, useAppState } from '@/state/hooks/use-app-store';

import { useCardCapture } from './card/use-card-capture';
import { useFinalise } from './use-finalise';

export type TagCommandName = 'finalise' | 'exportCard' | 'shareCard' | 'shareReport' | 'reinspect';

interface TagCommands {
  runCommand: (name: TagCommandName) => Promise<void>;
  pendingName: TagCommandName | null;
  isPhotosAccessDenied: boolean;
  captureStages: ReactNode;
}

export function useTagCommands(record: JobRecord): TagCommands {
  const services = useServices();
  const { exportTag, startReinspection } = useActions();
  const methods = useAppState((state) => state.methods);
  const finaliseRecord = useFinalise(record);
  const { captureCard, captureStages } = useCardCapture();
  const [isPhotosAccessDenied, setIsPhotosAccessDenied] = useState(false);
  const [latestName, setLatestName] = useState<TagCommandName | null>(null);
  const { job } = record;

  async function exportCard(): Promise<void> {
    const taggedRecord = await finaliseRecord('export');
    if (!taggedRecord) return;
    const outcome = await exportTag(job.id, await captureCard(taggedRecord));
    setIsPhotosAccessDenied(outcome === 'denied');
    if (outcome === 'exported') services.toast.showToast('Tag saved to Photos.');
  }

  async function shareCard(): Promise<void> {
    const taggedRecord = await finaliseRecord('share');
    if (!taggedRecord) return;
    await services.sharing.shareFile({
      uri: await captureCard(taggedRecord),
      fileName: formatSharedFileName(['Access tag', job.siteLabel], 'png'),
      mimeType: 'image/png',
    });
  }

  async function shareTagReport(): Promise<void> {
    const taggedRecord = await finaliseRecord('share');
    if (!taggedRecord) return;
    const subject = getTagSubject(taggedRecord, { methods, now: services.getCurrentTime() });
    await shareReport(services, taggedRecord, subject);
  }

  async function openReinspection(): Promise<void> {
    router.replace(getInspectionRoute(await startReinspection(job.id)));
  }

  const handlers: Record<TagCommandName, () => Promise<unknown>> = {
    finalise: finaliseRecord,
    exportCard,
    shareCard,
    shareReport: shareTagReport,
    reinspect: openReinspection,
  };
  // One lock for all: Export takes the place of Finalise, under the second tap of a double tap.
  const command = useCommand((name: TagCommandName) => {
    setLatestName(name);
    return handlers[name]();
  }, 'That did not work. Check that the phone has space, then try again.');

  return {
    runCommand: command.run,
    pendingName: command.isPending ? latestName : null,
    isPhotosAccessDenied,
    captureStages,
  };
}
