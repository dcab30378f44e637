import { renderReport } from './render-report';
import { getFailureSubject, getTagSubject } from './report-subject';
import { buildInspection } from '../../../test/support/builders';
import {
  buildInspectedRecord,
  buildTaggedRecord,
  EXPIRED_RULE_CONTEXT,
  FAILED_OUTCOME,
  RULE_CONTEXT,
  SUPERSEDED_OUTCOME,
} from '../../../test/support/record-presets';
import { TEST_TIME } from '../../../test/support/time-constants';

const PHOTO = { dataUri: 'data:image/jpeg;base64,AAAA', caption: 'Added after tagging' };

function renderSubject(subject, photos = []) {
  const fonts = { regular: 'AAAA', semibold: 'BBBB' };
  return renderReport({ ...subject, photos, fonts, printedAt: TEST_TIME });
}

function renderTag(options = {}, photos = []) {
  return renderSubject(getTagSubject(buildTaggedRecord(options), RULE_CONTEXT), photos);
}

function renderFailure(inspection, jobFields = {}) {
  const record = buildInspectedRecord({
    ...jobFields,
    inspection: { result: 'Fail', ...inspection },
  });
  return renderSubject(getFailureSubject(record, record.inspections[0], RULE_CONTEXT));
}

/** The body as a reader sees it, on one line. */
function extractText(markup: string) {
  return markup
    .slice(markup.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

describe('the report of a tag', () => {
  const text = extractText(
    renderTag({
      chosenMethodId: 'step_ladder',
      clientName: 'Acme',
      siteAddress: '1 Mill Lane',
      hazards: ['public_area'],
      inspection: {
        equipmentId: 'SL-3',
        inspector: { name: 'Sam Reid', position: 'Foreman', company: 'Reid Access' },
      },
    }),
  );

  it.each([
    'Inspected for Acme',
    'Address 1 Mill Lane',
    'Location Unit 4 soffit',
    'Equipment Step ladder · ID SL-3',
    'Date and time Sat 9 Jan 2027, 09:42',
    'Valid until Sat 9 Jan 2027, 21:42',
    'Risks found Public area: fence off the ground below',
    'Action taken Not recorded',
    'Report made by Sam Reid, Foreman, Reid Access',
    'Reasons Public area: fence off the ground below',
    'Ranked above it 1. Podium step, Check',
    '2. Low-level platform, Check',
    'Ground calculation Laden mass',
    'Signature',
    'A competent person must confirm the set-down.',
    'not a certificate or a statement of legal compliance',
  ])('prints %p', (expected) => {
    expect(text).toContain(expected);
  });

  it('prints every answer and note in the wording that was stored', () => {
    const answers = [
      { itemId: 'podium_gate', text: 'Earlier wording', value: 'Pass', note: 'Oiled' },
      { itemId: 'removed_item', text: 'Removed item', value: 'NA', note: 'None fitted' },
    ];
    expect(extractText(renderTag({ inspection: { answers } }))).toContain(
      '1 Earlier wording Oiled Pass 2 Removed item None fitted N/A',
    );
  });

  it('prints every photo, and a placeholder for a missing one', () => {
    const markup = renderTag({}, [...Array(12).fill(PHOTO), { ...PHOTO, dataUri: null }]);
    expect(markup.match(/<img /g)).toHaveLength(12);
    expect(extractText(markup)).toContain('Photo missing Added after tagging');
  });

  it('refers to no external resource', () => {
    expect(renderTag({}, [PHOTO])).not.toMatch(/(src="|href="|url\()(?!data:)/);
  });

  it('turns off the green of Go and Pass once the tag has expired', () => {
    const markup = renderSubject(getTagSubject(buildTaggedRecord(), EXPIRED_RULE_CONTEXT));
    expect(markup).toContain('<body class="void">');
  });

  it('prints what failed a re-inspection', () => {
    expect(extractText(renderTag({ tag: { reinspectionOutcome: FAILED_OUTCOME } }))).toContain(
      'Failed: “The gate shuts”. Latch sheared',
    );
  });

  it.each([FAILED_OUTCOME, SUPERSEDED_OUTCOME])(
    'dates the end of its validity after the outcome $result',
    (reinspectionOutcome) => {
      expect(extractText(renderTag({ tag: { reinspectionOutcome } }))).toContain(
        'Valid until Not valid since Sat 9 Jan 2027, 10:42',
      );
    },
  );
});

describe('the report of a failed inspection', () => {
  const markup = renderFailure({ actionTaken: 'Quarantined', furtherAction: 'Replace it' });

  it('is headed "Do not use"', () => {
    expect(markup).toContain('<h1>Do not use</h1>');
  });

  it.each([
    'Valid until Not valid',
    'Risks found Failed: “It is put together as the maker’s manual says”',
    'Action taken Quarantined',
    'Further action needed Replace it',
  ])('prints %p', (expected) => {
    expect(extractText(markup)).toContain(expected);
  });
});

describe('text that the user typed', () => {
  const typedText = "<b>O'Neill & Sons</b>";
  const [answer] = buildInspection({ result: 'Fail' }).answers;

  it.each([
    ['siteLabel', {}, { siteLabel: typedText }],
    ['clientName', {}, { clientName: typedText }],
    ['siteAddress', {}, { siteAddress: typedText }],
    ['equipmentId', { equipmentId: typedText }, {}],
    ['actionTaken', { actionTaken: typedText }, {}],
    ['furtherAction', { furtherAction: typedText }, {}],
    ['inspector', { inspector: { name: '', position: '', company: typedText } }, {}],
    ['note', { answers: [{ ...answer, note: typedText }] }, {}],
  ])('prints as typed in %s', (_, inspection, jobFields) => {
    const markup = renderFailure(inspection, jobFields);
    expect(markup).not.toContain('<b>');
    expect(extractText(markup)).toContain(typedText);
  });
});
