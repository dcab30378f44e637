import { backUpRecords, restoreRecords } from './actions/backup-actions';
import { saveEquipment } from './actions/equipment-actions';
import { applyGroundCheck } from './actions/ground-actions';
import { commitHeight, previewHeight } from './actions/height-actions';
import { saveCorrectiveActions, submitInspection } from './actions/inspection-actions';
import { openInspection, saveInspectionDraft } from './actions/inspection-draft-actions';
import {
  activateJob,
  confirmSetDown,
  createJob,
  deleteJob,
  duplicateJob,
  selectMethod,
  updateJob,
} from './actions/job-actions';
import { deletePhoto, listMissingPhotoIds, savePhoto } from './actions/photo-actions';
import {
  discardPhotoDraft,
  importPhotoSource,
  openPhotoDraft,
  recoverPhotoDraft,
  savePhotoTarget,
} from './actions/photo-draft-actions';
import { startReinspection } from './actions/reinspection-actions';
import { saveSettings } from './actions/settings-actions';
import { exportTag, finaliseJob } from './actions/tag-actions';
import type { ActionContext } from './app-state';
import { planRestore } from './backup/restore-backup';
import { loadRecord } from './record-access';

/** These read, apply a rule and write. They run one at a time, so none acts on stale data. */
const SERIAL_ACTIONS = {
  activateJob,
  applyGroundCheck,
  confirmSetDown,
  createJob,
  deleteJob,
  deletePhoto,
  discardPhotoDraft,
  duplicateJob,
  exportTag,
  finaliseJob,
  importPhotoSource,
  openInspection,
  openJob: loadRecord,
  openPhotoDraft,
  recoverPhotoDraft,
  restoreRecords,
  saveCorrectiveActions,
  saveEquipment,
  saveInspectionDraft,
  savePhoto,
  savePhotoTarget,
  saveSettings,
  selectMethod,
  startReinspection,
  submitInspection,
  updateJob,
};

/** These change no record, and some wait for a system sheet, so they stay out of the queue. */
const IMMEDIATE_ACTIONS = {
  backUpRecords,
  listMissingPhotoIds,
  loadRecord,
  planRestore,
  previewHeight,
};

type Action = (context: ActionContext, ...args: never[]) => unknown;

type BoundActions<Actions> = {
  [Name in keyof Actions]: OmitContext<Actions[Name]>;
};

type OmitContext<T> = T extends (context: ActionContext, ...args: infer Args) => infer Result
  ? (...args: Args) => Result
  : never;

export type AppActions = BoundActions<typeof SERIAL_ACTIONS & typeof IMMEDIATE_ACTIONS> & {
  commitHeight: () => Promise<void>;
};

function bindActions<Actions extends Record<string, Action>>(
  actions: Actions,
  invoke: (action: Action, args: never[]) => unknown,
): BoundActions<Actions> {
  const entries = Object.entries(actions).map(([name, action]) => [
    name,
    (...args: never[]) => invoke(action, args),
  ]);
  return Object.fromEntries(entries);
}

export function createAppActions(context: ActionContext): AppActions {
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Saves a height that is still being typed first, so that `task` does not see the old one. */
  function enqueueTask<Result>(task: () => Result): Promise<Result> {
    const result = queueTail.then(() => commitHeight(context)).then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    ...bindActions(SERIAL_ACTIONS, (action, args) => enqueueTask(() => action(context, ...args))),
    ...bindActions(IMMEDIATE_ACTIONS, (action, args) => action(context, ...args)),
    commitHeight: () => enqueueTask(() => undefined),
  };
}
