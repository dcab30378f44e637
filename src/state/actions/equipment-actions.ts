import type { MethodId } from '@/domain/catalogue-types';
import { formatCount } from '@/domain/format';
import { markUpdated } from '@/domain/job';
import { hasSameFigures } from '@/domain/own-equipment';
import type { OwnEquipment } from '@/domain/record-types';

import { publishUserData, type ActionContext } from '../app-state';

/**
 * Replaces a method's figures; null resets them to the typical ones. New figures get a new
 * revision, which voids the passes of untagged jobs, so the Ready ones return to Draft.
 */
export async function saveEquipment(
  context: ActionContext,
  methodId: MethodId,
  equipment: OwnEquipment | null,
): Promise<void> {
  const { services, stores, state } = context;
  const { equipmentRecords: storedRecords, activeRecord } = state.getState();
  const storedRecord = storedRecords.find((record) => record.methodId === methodId);
  if (!storedRecord && equipment === null) return;

  const isSameRevision = storedRecord && hasSameFigures(storedRecord.equipment, equipment);
  const revisionId = isSameRevision ? storedRecord.revisionId : services.generateId();
  const readyJobs = isSameRevision ? [] : await stores.jobStore.listReadyJobs(methodId);
  const now = services.getCurrentTime();
  const jobs = readyJobs.map((job) => markUpdated({ ...job, status: 'Draft' }, now));

  const equipmentRecord = { methodId, revisionId, equipment };
  await stores.jobStore.saveEquipment({ equipmentRecord, jobs });

  const activeJob = jobs.find(({ id }) => id === activeRecord?.job.id);
  const records = activeRecord && activeJob ? [{ ...activeRecord, job: activeJob }] : [];
  publishUserData(context, { records, equipmentRecords: [equipmentRecord], settings: {} });
  if (jobs.length > 0) {
    services.toast.showToast(`${formatCount(jobs.length, 'job')} back to Draft. Inspect again.`);
  }
}
