import type { AccessMethod } from '@/domain/catalogue-types';
import { getDisplayState } from '@/domain/display-state';
import { listOpenFindings } from '@/domain/flags';
import {
  formatFinding,
  formatMetres,
  formatPad,
  formatUtilisation,
  joinParts,
} from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import { formatHazards, formatInspector, formatLimits } from '@/domain/format-summary';
import { formatInspectionResult } from '@/domain/inspection';
import { getInspectionState } from '@/domain/inspection-validity';
import type { RuleContext } from '@/domain/job-status';
import { FLAG_LABELS, getDurationLabel, getLocationLabel } from '@/domain/labels';
import type { AccessTag, Job, JobRecord, SetDownSummary } from '@/domain/record-types';
import { describeJob, getJobSummary } from '@/domain/set-down-summary';
import { formatTagReference } from '@/domain/tag';
import type { DisplayState, Flag } from '@/domain/verdict-types';

type CardRow = [label: string, value: string];

/** Every text on the card, which the screen and the exported image both render. */
export interface CardModel {
  /** 'Draft' replaces Go and Check on a job that has not passed its checks. */
  state: DisplayState | 'Draft';
  reference: string;
  method: AccessMethod | null;
  /** Why the tag no longer holds; '' while it does. */
  stateDetail: string;
  siteLabel: string;
  dateTime: string;
  rows: CardRow[];
  openPoints: { flag: Flag; text: string }[];
  reminders: string[];
}

function listJobRows(job: Job, summary: SetDownSummary | null): CardRow[] {
  const { dutyName, taskName, surfaceName, hazardNames } = summary ?? describeJob(job);
  return [
    ['Client', job.clientName],
    ['Address', job.siteAddress],
    [
      'Working height',
      joinParts([formatMetres(job.height_m), getDurationLabel(job.isLongDuration)]),
    ],
    ['Duty and task', joinParts([dutyName, taskName])],
    ['Ground', joinParts([surfaceName, getLocationLabel(job.isIndoors)])],
    ['Hazards', formatHazards(hazardNames)],
  ];
}

function listMethodRows(
  { method, ground, inspection }: SetDownSummary,
  hasValidity: boolean,
): CardRow[] {
  const { bearing } = ground;
  const groundResult = ground.isAwaitingPads
    ? 'No pads chosen yet'
    : joinParts([
        FLAG_LABELS[ground.flag],
        formatUtilisation(bearing.utilisation_pct),
        formatPad(bearing.pad_mm),
      ]);
  return [
    ['Ground check', groundResult],
    ['Limits', formatLimits(method)],
    ['Your equipment', method.ownEquipment ? method.ownEquipment.name || 'Plate figures' : ''],
    ['Equipment ID', inspection?.equipmentId ?? ''],
    ['Inspection', inspection ? formatInspectionResult(inspection) : 'Not done yet'],
    ['Inspected by', inspection ? formatInspector(inspection.inspector) : ''],
    hasValidity && inspection
      ? ['Valid until', formatDateTime(inspection.validUntil)]
      : ['Validity', inspection?.result === 'Pass' ? 'No longer valid' : ''],
  ];
}

/** False where something other than time has voided the inspection. */
function hasValidityPeriod(record: JobRecord, method: AccessMethod, rules: RuleContext): boolean {
  if (record.tag) return record.tag.reinspectionOutcome === null;
  return ['Passed', 'Expired'].includes(getInspectionState(record, method, rules.now));
}

function describeTagState(
  { reinspectionOutcome, validUntil }: AccessTag,
  state: DisplayState | null,
): string {
  if (reinspectionOutcome === null) {
    return state === 'Expired'
      ? `Ran out ${formatDateTime(validUntil)}. Inspect again before use.`
      : '';
  }
  const event =
    reinspectionOutcome.result === 'DoNotUse' ? 'Failed re-inspection' : 'Replaced by a new tag';
  return `${event} on ${formatDateTime(reinspectionOutcome.recordedAt)}.`;
}

function listOpenPoints(summary: SetDownSummary): CardModel['openPoints'] {
  return [
    ...listOpenFindings(summary.verdict).map((finding) => ({
      flag: finding.flag,
      text: formatFinding(finding),
    })),
    ...summary.warnings.map((text) => ({ flag: 'Check' as const, text })),
  ];
}

export function createCardModel(record: JobRecord, rules: RuleContext): CardModel {
  const { job, tag } = record;
  const summary = getJobSummary(record, rules.methods);
  const state = getDisplayState(record, rules);
  const methodRows = summary
    ? listMethodRows(summary, hasValidityPeriod(record, summary.method, rules))
    : [];

  return {
    state: state ?? 'Draft',
    reference: tag ? formatTagReference(tag.id) : 'Not finalised',
    method: summary?.method ?? null,
    stateDetail: tag ? describeTagState(tag, state) : '',
    siteLabel: job.siteLabel,
    dateTime: formatDateTime(tag?.finalisedAt ?? job.createdAt),
    rows: [...listJobRows(job, summary), ...methodRows].filter(([, value]) => value !== ''),
    openPoints: summary ? listOpenPoints(summary) : [],
    reminders: summary?.reminders ?? [],
  };
}
