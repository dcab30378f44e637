import { listOpenFindings } from '@/domain/flags';
import { formatFinding, formatMetres, joinParts } from '@/domain/format';
import { formatDateTime } from '@/domain/format-date';
import {
  formatFailedAnswer,
  formatFigureSource,
  formatHazards,
  formatInspector,
  formatLimits,
} from '@/domain/format-summary';
import { formatInspectionResult, listAnswers } from '@/domain/inspection';
import { ANSWER_LABELS, FLAG_LABELS, getDurationLabel, getLocationLabel } from '@/domain/labels';
import type { Inspection, InspectionAnswer, SetDownSummary } from '@/domain/record-types';
import type { Flag } from '@/domain/verdict-types';

import { listGroundWorking } from './ground-working';
import { html, type Html } from './html';
import type { ReportSubject } from './report-types';

function renderRows(rows: [label: string, value: string | Html][]): Html {
  return html`<table>
    ${rows.map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value || html`<span class="secondary">Not recorded</span>`}</td>
        </tr>`,
    )}
  </table>`;
}

/** One row a value, so that a long list can break between pages. */
function listRows(label: string, values: string[]): [string, string][] {
  return values.map((value, index) => [index === 0 ? label : '', value]);
}

function renderFlag(flag: Flag): Html {
  return html`<strong class="${flag}">${FLAG_LABELS[flag]}</strong>`;
}

function listRisks({ summary, inspection, laterFailures }: ReportSubject): string[] {
  const risks = [
    ...listAnswers(inspection, 'Fail').map(formatFailedAnswer),
    ...listOpenFindings(summary.verdict)
      .filter(({ rule }) => rule !== 'inspection')
      .map(formatFinding),
    ...summary.warnings,
  ];
  if (risks.length > 0) return risks;
  return [
    laterFailures.length > 0 ? 'None at the time. See the later failure above.' : 'None found',
  ];
}

function formatValidity({ state, inspection, withdrawnAt }: ReportSubject): string {
  const prefix =
    withdrawnAt === null ? 'Not valid' : `Not valid since ${formatDateTime(withdrawnAt)}`;
  if (state === 'DoNotUse') return `${prefix}: it failed`;
  if (state === 'Superseded') return `${prefix}: a newer tag replaces it`;
  return formatDateTime(inspection.validUntil);
}

/** Follows the particulars in Schedule 7 of the Work at Height Regulations 2005. */
export function renderParticulars(subject: ReportSubject): Html {
  const { job, summary, inspection } = subject;
  const { method } = summary;
  const equipmentId = inspection.equipmentId && `ID ${inspection.equipmentId}`;
  return html`<h2>Particulars</h2>
    ${renderRows([
      ...listRows('Failed a later inspection', subject.laterFailures.map(formatFailedAnswer)),
      ['Inspected for', job.clientName],
      ['Address', job.siteAddress],
      ['Location', job.siteLabel],
      ['Equipment', joinParts([method.name, method.ownEquipment?.name, equipmentId])],
      ['Date and time', formatDateTime(inspection.startedAt)],
      ['Valid until', formatValidity(subject)],
      ...listRows('Risks found', listRisks(subject)),
      ['Action taken', inspection.actionTaken],
      ['Further action needed', inspection.furtherAction],
      ['Report made by', formatInspector(inspection.inspector)],
    ])}`;
}

export function renderMethod({ job, summary }: ReportSubject): Html {
  const { method, verdict, higherRankedMethods } = summary;
  const alternatives = higherRankedMethods.map(
    ({ methodName, flag, reasons }, index) =>
      `${index + 1}. ${methodName}, ${FLAG_LABELS[flag]}: ${reasons.join('; ')}`,
  );
  return html`<h2>Job and method</h2>
    ${renderRows([
      [
        'Work',
        joinParts([
          formatMetres(job.height_m),
          `${summary.dutyName} duty`,
          summary.taskName,
          getDurationLabel(job.isLongDuration),
        ]),
      ],
      ['Site', joinParts([getLocationLabel(job.isIndoors), summary.surfaceName])],
      ['Hazards', formatHazards(summary.hazardNames)],
      ['Method', html`${method.name}, assessed as ${renderFlag(verdict.flag)}`],
      ...listRows('Reasons', verdict.findings.map(formatFinding)),
      ['Limits', formatLimits(method)],
      ['Figures', formatFigureSource(method)],
      ...listRows(
        'Ranked above it',
        alternatives.length > 0 ? alternatives : ['None: it ranked first.'],
      ),
    ])}`;
}

export function renderGround(summary: SetDownSummary): Html {
  const { flag, findings } = summary.ground;
  return html`<section class="unbroken">
    <h2>Ground calculation</h2>
    <table class="results">
      ${listGroundWorking(summary).map(
        ([quantity, working, result]) =>
          html`<tr>
            <th>${quantity}</th>
            <td>${working}</td>
            <td><strong>${result}</strong></td>
          </tr>`,
      )}
      <tr>
        <th>Result</th>
        <td>${findings.map(formatFinding).join(' ')}</td>
        <td>${renderFlag(flag)}</td>
      </tr>
    </table>
  </section>`;
}

function renderAnswer({ text, value, note }: InspectionAnswer, index: number): Html {
  return html`<tr>
    <td>${index + 1}</td>
    <td>
      ${text}
      <div class="secondary">${note}</div>
    </td>
    <td><strong class="${value}">${ANSWER_LABELS[value]}</strong></td>
  </tr>`;
}

export function renderChecklist(inspection: Inspection): Html {
  return html`<h2>Checklist: ${formatInspectionResult(inspection)}</h2>
    <table class="results numbered">
      ${inspection.answers.map(renderAnswer)}
    </table>`;
}
