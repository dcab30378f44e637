import { resolveMethods } from '@/domain/own-equipment';

import { createCardModel } from './card-model';
import { buildOwnEquipment, buildRecord } from '../../../../test/support/builders';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  buildTaggedRecord,
  EXPIRED_RULE_CONTEXT,
  FAILED_OUTCOME,
  RULE_CONTEXT,
  SUPERSEDED_OUTCOME,
} from '../../../../test/support/record-presets';

const BOOM_JOB = { chosenMethodId: 'boom_lift', height_m: 22 } as const;
const OWN_BOOM_RULES = {
  ...RULE_CONTEXT,
  methods: resolveMethods([
    { methodId: 'boom_lift', revisionId: 'revision-1', equipment: buildOwnEquipment() },
  ]),
};

function getRows(record, rules = RULE_CONTEXT) {
  return Object.fromEntries(createCardModel(record, rules).rows);
}

describe('state', () => {
  it.each([
    ['Draft', 'a job with no method', buildRecord()],
    ['Draft', 'an uninspected Go method', buildSelectedRecord()],
    ['NotSuitable', 'a Draft above the method’s reach', buildSelectedRecord({ height_m: 9 })],
    ['DoNotUse', 'a failed Draft', buildInspectedRecord({ inspection: { result: 'Fail' } })],
    ['Go', 'a Ready job', buildInspectedRecord()],
  ])('is %s, with no reference, for %s', (state, _, record) => {
    expect(createCardModel(record, RULE_CONTEXT)).toMatchObject({
      state,
      reference: 'Not finalised',
    });
  });

  it.each([
    ['Go', '', null, RULE_CONTEXT],
    [
      'Expired',
      'Ran out Sat 9 Jan 2027, 21:42. Inspect again before use.',
      null,
      EXPIRED_RULE_CONTEXT,
    ],
    [
      'Superseded',
      'Replaced by a new tag on Sat 9 Jan 2027, 10:42.',
      SUPERSEDED_OUTCOME,
      RULE_CONTEXT,
    ],
    ['DoNotUse', 'Failed re-inspection on Sat 9 Jan 2027, 10:42.', FAILED_OUTCOME, RULE_CONTEXT],
  ])('is %s with the detail %p for a tag', (state, stateDetail, reinspectionOutcome, rules) => {
    const model = createCardModel(buildTaggedRecord({ tag: { reinspectionOutcome } }), rules);
    expect(model).toMatchObject({ state, stateDetail, reference: '7A2F-91CD' });
  });
});

describe('rows', () => {
  it('give the job, the ground result, the inspection result and the validity', () => {
    expect(getRows(buildTaggedRecord({ pad_mm: 300, hazards: ['public_area'] }))).toMatchObject({
      'Working height': '2.8 m · Up to 30 min',
      'Duty and task': 'Light · Painting/Finishing',
      Ground: 'Concrete slab · Outdoors',
      Hazards: 'Public area',
      'Ground check': expect.stringMatching(/^Go · \d+% · 300 mm pads$/),
      Inspection: 'Pass · 11 of 11',
      'Valid until': 'Sat 9 Jan 2027, 21:42',
    });
  });

  it.each([
    ['Client', 'Acme', { clientName: 'Acme' }],
    ['Address', '1 Mill Lane', { siteAddress: '1 Mill Lane' }],
    ['Equipment ID', 'PD-17', { inspection: { equipmentId: 'PD-17' } }],
    [
      'Inspected by',
      'Sam',
      { inspection: { inspector: { name: 'Sam', position: '', company: '' } } },
    ],
  ])('include %s only when it is filled in', (label, expected, options) => {
    expect(getRows(buildTaggedRecord(options))[label]).toBe(expected);
    expect(getRows(buildTaggedRecord())[label]).toBeUndefined();
  });

  it('keep a tower valid for 7 days across the clock change', () => {
    const record = buildTaggedRecord({
      chosenMethodId: 'tower_wide',
      height_m: 6,
      pad_mm: 300,
      createdAt: Date.parse('2027-03-24T09:00Z'),
    });
    expect(getRows(record)['Valid until']).toBe('Wed 31 Mar 2027, 09:00');
  });

  it.each([
    ['a failed inspection', buildInspectedRecord({ inspection: { result: 'Fail' } })],
    ['a failed tag', buildTaggedRecord({ tag: { reinspectionOutcome: FAILED_OUTCOME } })],
    ['a superseded tag', buildTaggedRecord({ tag: { reinspectionOutcome: SUPERSEDED_OUTCOME } })],
    [
      'a tower inspected at another height',
      buildInspectedRecord({
        chosenMethodId: 'tower_wide',
        height_m: 6,
        inspection: { height_m: 5 },
      }),
    ],
  ])('omit "Valid until" for %s', (_, record) => {
    expect(getRows(record)['Valid until']).toBeUndefined();
  });

  it('give no ground result while the method is waiting for pads', () => {
    expect(getRows(buildSelectedRecord(BOOM_JOB))['Ground check']).toBe('No pads chosen yet');
  });

  it('name the user’s own equipment', () => {
    const rows = getRows(buildSelectedRecord(BOOM_JOB), OWN_BOOM_RULES);
    expect(rows['Your equipment']).toBe('Hired 26 m boom');
  });
});

it('leaves a tag unchanged when the method’s figures change', () => {
  const record = buildTaggedRecord({ ...BOOM_JOB, pad_mm: 700 });
  expect(createCardModel(record, OWN_BOOM_RULES)).toEqual(createCardModel(record, RULE_CONTEXT));
});
