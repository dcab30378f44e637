import * as fc from 'fast-check';

import { ACCESS_METHODS, getMethod } from '@/domain/catalogue';
import type { MethodId } from '@/domain/catalogue-types';
import type { JobRecord, OwnEquipment } from '@/domain/record-types';

import { mixArbitraries, parametersArbitrary, type ArbitraryValue } from './step-parameters';
import { CAMERA_PHOTO_URI } from '../fakes/fake-device';
import {
  CARD_URI,
  openAnsweredDraft,
  PHOTO_CAPTURE,
  submitChecklist,
  type TestApp,
} from '../support/app-store-driver';
import { buildJobInput, buildPhotoTarget } from '../support/builders';
import type { Fault } from '../support/fault-injection';
import { HOUR_MS } from '../support/time-constants';

interface StepContext extends ArbitraryValue<typeof parametersArbitrary>, TestApp {
  record: JobRecord;
  jobId: string;
  methodId: MethodId;
  /** Files that a step removed without the app's knowledge. */
  lostFileNames: Set<string>;
}

interface StepDefinition {
  weight: number;
  /** The jobs that a guided step addresses. Defaults to those that are not Tagged. */
  isCandidate?: (record: JobRecord) => boolean;
  run(context: StepContext): unknown;
}

function buildEquipment({ methodId, figures }: StepContext): OwnEquipment | null {
  if (figures === 'reset') return null;
  const typical = getMethod(ACCESS_METHODS, methodId);
  const isLift = typical.class === 'mewp';
  const maxHeight_m = figures === 'short' ? 3 : typical.maxHeight_m;
  return {
    name: 'Hired',
    equipmentId: 'H-1',
    maxHeight_m,
    maxOutdoorHeight_m: isLift ? maxHeight_m : null,
    selfMass_kg: typical.selfMass_kg * (figures === 'heavy' ? 2 : 1),
    maxLoad_kg: typical.maxLoad_kg,
    footprint_m: typical.footprint_m,
    maxWheelLoad_kg: isLift ? typical.selfMass_kg : null,
  };
}

const isTagged = ({ job }: JobRecord) => job.status === 'Tagged';
const isEditable = (record: JobRecord) => !isTagged(record);
const hasPhoto = ({ photos }: JobRecord) => photos.length > 0;
const isAnyJob = () => true;

function getNextStepName({ job, groundChecks }: JobRecord) {
  if (job.status !== 'Draft') return job.status === 'Ready' ? 'finalise' : 'reinspect';
  if (job.chosenMethodId === null) return 'select';
  return groundChecks.length === 0 ? 'apply' : 'pass';
}

const STEPS: Record<string, StepDefinition> = {
  // The step that leads the job towards a tag. Without it, few sequences reach a re-inspection.
  advance: {
    weight: 30,
    isCandidate: isAnyJob,
    run: (context) => STEPS[getNextStepName(context.record)]!.run(context),
  },
  create: {
    weight: 2,
    run: ({ actions, changes }) => actions.createJob(buildJobInput({ height_m: 3, ...changes })),
  },
  activate: {
    weight: 3,
    isCandidate: isTagged,
    run: ({ actions, jobId }) => actions.activateJob(jobId),
  },
  edit: { weight: 5, run: ({ actions, jobId, changes }) => actions.updateJob(jobId, changes) },
  drag: {
    weight: 2,
    run({ actions, changes }) {
      actions.previewHeight(changes.height_m ?? 3);
      return actions.commitHeight();
    },
  },
  select: {
    weight: 4,
    isCandidate: ({ job }) => job.chosenMethodId === null,
    run: ({ actions, jobId, methodId }) => actions.selectMethod(jobId, methodId),
  },
  apply: {
    weight: 6,
    run({ actions, record, jobId, methodId, otherSurfaceId, pad_mm }) {
      const surfaceId = otherSurfaceId ?? record.job.surfaceId;
      return actions.applyGroundCheck(jobId, { methodId, surfaceId, pad_mm });
    },
  },
  pass: {
    weight: 8,
    run: ({ jobId, methodId, ...app }) => submitChecklist(app, jobId, { methodId }),
  },
  fail: {
    weight: 5,
    run: ({ jobId, methodId, ...app }) =>
      submitChecklist(app, jobId, { methodId, firstValue: 'Fail' }),
  },
  answer: {
    weight: 3,
    async run({ jobId, otherMethodId: methodId, ...app }) {
      const draft = await openAnsweredDraft(app, jobId, { methodId, otherValue: null });
      await app.actions.saveInspectionDraft(draft);
    },
  },
  confirm: { weight: 5, run: ({ actions, jobId }) => actions.confirmSetDown(jobId) },
  importPhoto: {
    weight: 2,
    run: ({ actions, jobId, methodId }) =>
      actions.importPhotoSource(buildPhotoTarget(jobId, { methodId }), CAMERA_PHOTO_URI),
  },
  savePhoto: {
    weight: 5,
    run: ({ actions, jobId, methodId }) =>
      actions.savePhoto(buildPhotoTarget(jobId, { methodId }), PHOTO_CAPTURE),
  },
  retake: {
    weight: 2,
    isCandidate: hasPhoto,
    run({ actions, device, record, jobId, methodId, isUnguided, lostFileNames }) {
      const [photo] = record.photos;
      if (photo && !isUnguided) {
        device.fileContents.delete(photo.fileName);
        lostFileNames.add(photo.fileName);
      }
      return actions.savePhoto(
        { jobId, methodId, replacedPhotoId: photo?.id ?? 'unknown' },
        PHOTO_CAPTURE,
      );
    },
  },
  deletePhoto: {
    weight: 1,
    isCandidate: hasPhoto,
    run: ({ actions, record }) => record.photos[0] && actions.deletePhoto(record.photos[0]),
  },
  finalise: {
    weight: 5,
    isCandidate: ({ job }) => job.status === 'Ready',
    run: ({ actions, jobId }) => actions.finaliseJob(jobId),
  },
  export: {
    weight: 4,
    isCandidate: isTagged,
    run: ({ actions, jobId }) => actions.exportTag(jobId, CARD_URI),
  },
  reinspect: {
    weight: 6,
    isCandidate: isTagged,
    run: ({ actions, jobId }) => actions.startReinspection(jobId),
  },
  duplicate: {
    weight: 1,
    isCandidate: isAnyJob,
    run: ({ actions, jobId }) => actions.duplicateJob(jobId),
  },
  delete: {
    weight: 2,
    isCandidate: isAnyJob,
    run: ({ actions, jobId }) => actions.deleteJob(jobId),
  },
  changeFigures: {
    weight: 3,
    run: (context) => context.actions.saveEquipment(context.methodId, buildEquipment(context)),
  },
  changeTime: {
    weight: 4,
    run: ({ device, elapsedHours }) => (device.now += elapsedHours * HOUR_MS),
  },
  // The sequence runner restarts the app after this step.
  restart: { weight: 2, run() {} },
};

export const STEP_NAMES = Object.keys(STEPS);

export type Step = ArbitraryValue<ReturnType<typeof createStepArbitrary>>;

export function createStepArbitrary(faultLevel: Fault['level']) {
  const faultArbitrary = fc.record({
    level: fc.constant(faultLevel),
    kind: fc.constantFrom('error', 'kill'),
    index: fc.nat(faultLevel === 'call' ? 7 : 15),
  });
  return fc.record({
    name: fc.oneof(
      ...Object.entries(STEPS).map(([name, { weight }]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    parameters: parametersArbitrary,
    fault: mixArbitraries(fc.constant(null), faultArbitrary, 4),
  });
}

/** `records` must be oldest first, and not empty. */
export function runStep(
  app: TestApp,
  { name, parameters }: Step,
  records: JobRecord[],
  lostFileNames: Set<string>,
) {
  const { run, isCandidate = isEditable } = STEPS[name]!;
  const { isUnguided, jobIndex, otherMethodId } = parameters;
  const candidates =
    !isUnguided && records.some(isCandidate) ? records.filter(isCandidate) : records;
  const record = candidates.at(-1 - (jobIndex % candidates.length))!;
  const currentMethodId = record.job.chosenMethodId ?? record.inspections.at(-1)?.methodId;
  const methodId = isUnguided ? otherMethodId : (currentMethodId ?? otherMethodId);
  return run({ ...app, ...parameters, record, jobId: record.job.id, methodId, lostFileNames });
}
