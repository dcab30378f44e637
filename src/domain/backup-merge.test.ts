import * as fc from 'fast-check';

import {
  createMergeContext,
  mergeRecordPair,
  pairRecords,
  selectMissingSettings,
  type UserData,
} from './backup-merge';
import {
  JOB_STATUSES,
  type EquipmentRecord,
  type Inspection,
  type JobRecord,
} from './record-types';
import {
  buildInspection,
  buildInspectionDraft,
  buildJob,
  buildOwnEquipment,
  buildPhoto,
  buildRecord,
  buildTag,
} from '../../test/support/builders';
import { HOUR_MS, TEST_TIME } from '../../test/support/time-constants';

const NEXT_DAY = TEST_TIME + 24 * HOUR_MS;
const readyRecord = buildRecord({
  job: buildJob({ chosenMethodId: 'podium_step', status: 'Ready' }),
  inspections: [buildInspection()],
});
const taggedRecord: JobRecord = {
  ...readyRecord,
  job: { ...readyRecord.job, status: 'Tagged' },
  tag: buildTag(),
};
const resetPodium: EquipmentRecord = {
  methodId: 'podium_step',
  revisionId: 'reset',
  equipment: null,
};
const ownPodium: EquipmentRecord = {
  ...resetPodium,
  revisionId: 'own',
  equipment: buildOwnEquipment(),
};

function buildUserData(records: JobRecord[], equipmentRecords: EquipmentRecord[] = []): UserData {
  return { records, equipmentRecords, settings: {} };
}

function buildFailedRecord(overrides: Partial<Inspection>) {
  const inspection = buildInspection({
    id: 'fail',
    result: 'Fail',
    completedAt: TEST_TIME + 1,
    ...overrides,
  });
  return buildRecord({ job: buildJob({ updatedAt: 0 }), inspections: [inspection] });
}

function listChangedRecords(local: UserData, backup: UserData, now = TEST_TIME) {
  const context = createMergeContext(local, backup, now);
  return pairRecords(local, backup).flatMap((pair) => mergeRecordPair(pair, context) ?? []);
}

function mergeRecords(local: JobRecord, backup: JobRecord) {
  return listChangedRecords(buildUserData([local]), buildUserData([backup]))[0] ?? local;
}

describe('job status', () => {
  it('adds a Ready job that still qualifies unchanged', () => {
    expect(listChangedRecords(buildUserData([]), buildUserData([readyRecord]))).toEqual([
      readyRecord,
    ]);
  });

  it('adds a Ready job as Draft when its inspection has expired', () => {
    const [record] = listChangedRecords(buildUserData([]), buildUserData([readyRecord]), NEXT_DAY);

    expect(record?.job.status).toBe('Draft');
  });

  it('does not promote a Draft that gains a Pass', () => {
    const local = buildRecord({ job: buildJob({ chosenMethodId: 'podium_step' }) });

    expect(mergeRecords(local, readyRecord).job.status).toBe('Draft');
  });

  it.each([1, 0, -1])('demotes a Ready job for a new Fail %i ms after its Pass', (offset_ms) => {
    const backup = buildFailedRecord({ completedAt: TEST_TIME + offset_ms });

    expect(mergeRecords(readyRecord, backup).job.status).toBe('Draft');
  });

  it('keeps a job Ready when the Fail is of another method', () => {
    expect(mergeRecords(readyRecord, buildFailedRecord({ methodId: 'hop_up' })).job.status).toBe(
      'Ready',
    );
  });

  it('demotes a local Ready job whose method gains figures', () => {
    const [record] = listChangedRecords(
      buildUserData([readyRecord]),
      buildUserData([], [ownPodium]),
    );

    expect(record?.job.status).toBe('Draft');
  });
});

describe('tag outcome', () => {
  it('records DoNotUse for a later Fail of the tagged method', () => {
    expect(
      mergeRecords(taggedRecord, buildFailedRecord({})).tag?.reinspectionOutcome,
    ).toMatchObject({
      result: 'DoNotUse',
      recordedAt: TEST_TIME + 1,
      failedAnswers: [{ value: 'Fail' }],
    });
  });

  it.each<Partial<Inspection>>([{ methodId: 'hop_up' }, { completedAt: 1 }])(
    'ignores a Fail with %j',
    (overrides) => {
      expect(mergeRecords(taggedRecord, buildFailedRecord(overrides)).tag).toEqual(
        taggedRecord.tag,
      );
    },
  );

  const reinspection = {
    ...buildFailedRecord({ jobId: 'job-2' }),
    job: buildJob({ id: 'job-2', previousJobId: 'job-1' }),
  };

  it.each([
    ['the tag', reinspection, taggedRecord],
    ['its failed re-inspection', taggedRecord, reinspection],
  ])('records DoNotUse when the backup has only %s', (_title, local, backup) => {
    const records = listChangedRecords(buildUserData([local]), buildUserData([backup]));

    expect(records.find(({ tag }) => tag)?.tag?.reinspectionOutcome?.result).toBe('DoNotUse');
  });
});

describe('equipment and settings', () => {
  it.each([
    ['adds', 'no record', [], [ownPodium]],
    ['adds', 'a reset record', [resetPodium], [ownPodium]],
    ['skips', 'its own figures', [{ ...ownPodium, revisionId: 'local' }], []],
  ])('%s figures when the phone has %s', (_verb, _state, localEquipment, expected) => {
    const context = createMergeContext(
      buildUserData([], localEquipment),
      buildUserData([], [ownPodium]),
      0,
    );

    expect(context.addedEquipment).toEqual(expected);
  });

  it('selects only unset settings, and never lastBackupAt', () => {
    const missing = selectMissingSettings(
      { appearance: 'Dark' },
      { appearance: 'System', defaultTaskKind: 'Inspection', lastBackupAt: 1 },
    );

    expect(missing).toStrictEqual({ defaultTaskKind: 'Inspection' });
  });

  it('treats a blank inspector as unset', () => {
    const inspector = { name: 'Sam', position: '', company: '' };

    expect(selectMissingSettings({ inspector: { ...inspector, name: '' } }, { inspector })).toEqual(
      { inspector },
    );
  });
});

describe('for any two copies of a job', () => {
  const inspections = (['Fail', 'Pass', 'Fail', 'Pass'] as const).map((result, index) =>
    buildInspection({ id: `inspection-${index}`, result, completedAt: TEST_TIME + index - 1 }),
  );
  const recordArbitrary = fc
    .record({
      status: fc.constantFrom(...JOB_STATUSES),
      updatedAt: fc.nat(2),
      tagId: fc.constantFrom('tag-1', 'tag-2'),
      draftOffset_ms: fc.option(fc.nat(3)),
      inspections: fc.subarray(inspections),
      photos: fc.subarray([buildPhoto({ id: 'a' }), buildPhoto({ id: 'b' })]),
    })
    .map(({ status, updatedAt, tagId, draftOffset_ms, ...children }) =>
      buildRecord({
        ...children,
        job: { ...readyRecord.job, status, updatedAt },
        tag: status === 'Tagged' ? buildTag({ id: tagId }) : null,
        inspectionDrafts:
          status === 'Tagged' || draftOffset_ms === null
            ? []
            : [buildInspectionDraft({ startedAt: TEST_TIME + draftOffset_ms })],
      }),
    );

  function assertProperty(check: (local: JobRecord, backup: JobRecord, merged: JobRecord) => void) {
    const property = fc.property(recordArbitrary, recordArbitrary, (local, backup) =>
      check(local, backup, mergeRecords(local, backup)),
    );
    fc.assert(property, { seed: 2027, numRuns: 500 });
  }

  it('changes nothing in a second merge, even a day later', () => {
    assertProperty((_local, backup, merged) => {
      expect(
        listChangedRecords(buildUserData([merged]), buildUserData([backup]), NEXT_DAY),
      ).toEqual([]);
    });
  });

  it('keeps every tag, changing only its outcome', () => {
    assertProperty((local, backup, { tag }) => {
      expect(tag && { ...tag, reinspectionOutcome: null }).toEqual(local.tag ?? backup.tag);
    });
  });

  it('keeps every inspection', () => {
    assertProperty((local, backup, merged) => {
      expect(merged.inspections).toEqual(
        expect.arrayContaining([...local.inspections, ...backup.inspections]),
      );
    });
  });

  it('never stores a Ready job whose latest inspection is not a Pass', () => {
    assertProperty((local, _backup, merged) => {
      fc.pre(merged !== local && merged.inspections.at(-1)?.result !== 'Pass');
      expect(merged.job.status).not.toBe('Ready');
    });
  });
});
