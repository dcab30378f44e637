import type { AppActions } from '@/state/app-actions';

import { CAMERA_PHOTO_URI } from '../fakes/fake-device';
import {
  CARD_URI,
  openAnsweredDraft,
  OWN_PODIUM,
  PHOTO_CAPTURE,
  submitChecklist,
  type TestApp,
} from '../support/app-store-driver';
import { createBackupBytes, TASK_OPTIONS } from '../support/backup-driver';
import { buildJobInput, buildPhotoTarget } from '../support/builders';
import { createSampleDevice } from '../support/sql-device';

export interface SavingFlow {
  actionName: keyof AppActions;
  title: string;
  /** Prepares an app that holds the sample data, and resolves with the call under test. */
  prepareCall(app: TestApp): Promise<() => unknown>;
}

type Arguments<Name extends keyof AppActions> = Parameters<AppActions[Name]>;

function defineFlow<Name extends keyof AppActions>(
  actionName: Name,
  scenario: string,
  prepareArguments: (app: TestApp) => Promise<Arguments<Name>>,
): SavingFlow {
  return {
    actionName,
    title: `${actionName} ${scenario}`,
    async prepareCall(app) {
      const args = await prepareArguments(app);
      return () => Reflect.apply(app.actions[actionName], undefined, args);
    },
  };
}

let sampleBackupBytes: Uint8Array | undefined;

export const READ_ONLY_ACTION_NAMES: (keyof AppActions)[] = [
  'listMissingPhotoIds',
  'loadRecord',
  'openInspection',
  'openJob',
  'openPhotoDraft',
  'planRestore',
  'previewHeight',
];

/** The flows that copy a file into the app's directory. */
export const FILE_FLOWS = [
  defineFlow('importPhotoSource', 'over an earlier photo draft', async () => [
    buildPhotoTarget('ready'),
    CAMERA_PHOTO_URI,
  ]),
  defineFlow('recoverPhotoDraft', 'with a pending picker result', async ({ device }) => {
    device.pendingPhotoUri = 'file:///cache/pending.heic';
    return [];
  }),
  defineFlow('savePhoto', 'from a photo draft', async () => [
    buildPhotoTarget('draft'),
    PHOTO_CAPTURE,
  ]),
  defineFlow('savePhoto', 'as a retake on a Tagged job', async ({ device }) => {
    device.fileContents.delete('boom-photo.jpg');
    return [{ jobId: 'boom', methodId: 'boom_lift', replacedPhotoId: 'boom-photo' }, PHOTO_CAPTURE];
  }),
  defineFlow('exportTag', 'for the first time', async () => ['successor', CARD_URI]),
  defineFlow('exportTag', 'over an earlier card', async () => ['boom', CARD_URI]),
  defineFlow('restoreRecords', 'with a deleted job and photo', async ({ actions, device }) => {
    sampleBackupBytes ??= await createBackupBytes(await createSampleDevice());
    await actions.deleteJob('ready');
    await actions.deletePhoto((await actions.loadRecord('draft')).photos[0]!);
    device.backupFiles.setNextPickedFile(sampleBackupBytes);
    return [(await actions.planRestore(TASK_OPTIONS))!, TASK_OPTIONS];
  }),
];

export const SAVING_FLOWS = [
  ...FILE_FLOWS,
  defineFlow('createJob', 'while another job is active', async () => [buildJobInput()]),
  defineFlow('duplicateJob', 'of a Tagged job', async () => ['boom']),
  defineFlow('activateJob', 'of a Ready job', async () => ['ready']),
  defineFlow('updateJob', 'of a Ready job', async () => ['ready', { height_m: 3 }]),
  defineFlow('commitHeight', 'after a preview', async ({ actions }) => {
    actions.previewHeight(3);
    return [];
  }),
  defineFlow('selectMethod', 'on a Ready job', async () => ['ready', 'step_ladder']),
  defineFlow('confirmSetDown', 'of a qualified Draft', async ({ actions }) => {
    await actions.updateJob('ready', { height_m: 3 });
    return ['ready'];
  }),
  defineFlow('applyGroundCheck', 'with another surface', async () => [
    'draft',
    { methodId: 'podium_step', surfaceId: 'turf', pad_mm: 200 },
  ]),
  defineFlow('saveInspectionDraft', 'over an earlier draft', async (app) => [
    await openAnsweredDraft(app, 'draft'),
  ]),
  defineFlow('submitInspection', 'with a Pass', async (app) => [
    await openAnsweredDraft(app, 'draft'),
  ]),
  defineFlow('submitInspection', 'with a Fail that marks the previous tag', async (app) => [
    await openAnsweredDraft(app, 'draft', { otherValue: 'Fail' }),
  ]),
  defineFlow('saveCorrectiveActions', 'after a Fail', async () => [
    { id: 'draft-inspection', jobId: 'draft' },
    { actionTaken: 'Quarantined', furtherAction: 'Replace the castor' },
  ]),
  defineFlow('savePhotoTarget', 'over the photo draft of another job', async () => [
    buildPhotoTarget('ready'),
  ]),
  defineFlow('discardPhotoDraft', 'with a source file', async () => []),
  defineFlow('deletePhoto', 'of a Draft', async ({ actions }) => [
    (await actions.loadRecord('draft')).photos[0]!,
  ]),
  defineFlow('finaliseJob', 'of a Ready job', async () => ['ready']),
  defineFlow('finaliseJob', 'of a re-inspection', async (app) => {
    await submitChecklist(app, 'draft');
    return ['draft'];
  }),
  defineFlow('startReinspection', 'of a tag with a pad', async () => ['boom']),
  defineFlow('deleteJob', 'with a photo and an exported card', async () => ['boom']),
  defineFlow('deleteJob', 'of the active job with a photo draft', async () => ['draft']),
  defineFlow('saveEquipment', 'for the method of a Ready job', async ({ actions }) => {
    await actions.activateJob('ready');
    return ['podium_step', OWN_PODIUM];
  }),
  defineFlow('saveEquipment', 'as a reset', async () => ['boom_lift', null]),
  defineFlow('saveSettings', 'with two keys', async () => [
    { appearance: 'System', defaultTaskKind: 'Inspection' },
  ]),
  defineFlow('backUpRecords', 'with photos', async () => [TASK_OPTIONS]),
];
