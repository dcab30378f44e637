import type { MethodId } from '@/domain/catalogue-types';
import { formatCount } from '@/domain/format';
import { markUpdated } from '@/domain/job';
import { hasSameFigures } from '@/domain/own-equipment';
import type { OwnEquipment } from '@/domain/record-types';
import type { Settings } from '@/domain/settings';

import { reloadState, type ActionContext } from '../app-state';

export async function saveSettings(
  { stores, state }: ActionContext,
  changes: Partial<Settings>,
): Promise<void> {
  await stores.settingsStore.saveSettings(changes);
  state.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/**
 * Replaces a method's figures; null resets them to the typical ones. New figures get a new
 * revision, which voids the passes of untagged jobs, so the Ready ones return to Draft.
 */
export async function saveEquipment(
  { services, stores, state }: ActionContext,
  methodId: MethodId,
  equipment: OwnEquipment | null,
): Promise<void> {
  const { equipmentRecords: storedRecords } = state.getState();
  const storedRecord = storedRecords.find((record) => record.methodId === methodId);
  if (!storedRecord && equipment === null) return;

  const isSameRevision = storedRecord && hasSameFigures(storedRecord.equipment, equipment);
  const revisionId = isSameRevision ? storedRecord.revisionId : services.generateId();
  const readyJobs = isSameRevision ? [] : await stores.jobStore.listReadyJobs(methodId);
  const now = services.getCurrentTime();
  const jobs = readyJobs.map((job) => markUpdated({ ...job, status: 'Draft' }, now));

  await stores.jobStore.saveEquipment({
    equipmentRecord: { methodId, revisionId, equipment },
    jobs,
  });
  await reloadState({ stores, state });
  if (jobs.length > 0) {
    services.toast.showToast(`${formatCount(jobs.length, 'job')} back to Draft. Inspect again.`);
  }
}
