import { formatMetres } from './format';
import { formatExclusion } from './hazard-rules';
import { HAZARD_LABELS } from './labels';
import type { JobConditions } from './record-types';
import type { Finding, Verdict } from './verdict-types';

type Rule = Finding['rule'];

export interface NoMethodAdvice {
  cause: string;
  remedy: string;
}

const SPECIALIST_ADVICE =
  'get a specialist’s advice on scaffolding, rope access or another machine.';

function listBlockingRules(verdict: Verdict): Rule[] {
  const blockers = verdict.findings.filter(({ flag }) => flag === 'NotSuitable');
  return [...new Set(blockers.map(({ rule }) => rule))];
}

function findMostFrequent(rules: Rule[]): { rule: Rule; count: number } | undefined {
  return rules
    .map((rule) => ({ rule, count: rules.filter((other) => other === rule).length }))
    .sort((left, right) => right.count - left.count)[0];
}

function formatExcludingHazards(job: JobConditions, verdicts: Verdict[]): string {
  return job.hazards
    .filter((hazard) => verdicts.some(({ reasons }) => reasons.includes(formatExclusion(hazard))))
    .map((hazard) => HAZARD_LABELS[hazard].toLowerCase())
    .join(', ');
}

/** `remedy` is null where nothing on site can remove the blocker. */
function describeBlocker(rule: Rule, job: JobConditions): { name: string; remedy: string | null } {
  switch (rule) {
    case 'ground':
      return job.surfaceId === 'trench_edge'
        ? { name: 'The trench edge', remedy: 'Move back from the trench edge, on to firm ground' }
        : { name: 'The ground', remedy: 'Find firmer ground to stand on and check the pads' };
    case 'exclusion':
      return { name: 'A site hazard', remedy: 'Have the hazard removed or work away from it' };
    case 'duty':
      return { name: `${job.duty} duty`, remedy: 'Split the work into lighter loads' };
    case 'inspection':
      return { name: 'A failed inspection', remedy: 'Replace the equipment that failed' };
    case 'height':
      return { name: `The ${formatMetres(job.height_m)} working height`, remedy: null };
    default:
      return { name: 'Working outdoors', remedy: 'Hire an outdoor-rated machine' };
  }
}

/** Returns null when any method is Go or Check. */
export function getNoMethodAdvice(job: JobConditions, verdicts: Verdict[]): NoMethodAdvice | null {
  if (verdicts.some(({ flag }) => flag !== 'NotSuitable')) return null;
  const rulesByMethod = verdicts.map(listBlockingRules);
  const mainBlocker = findMostFrequent(rulesByMethod.flat());
  if (!mainBlocker) return null;

  // Removing a method's only blocker makes it usable, so that remedy is the most useful one.
  const soleBlockers = rulesByMethod.filter((rules) => rules.length === 1).flat();
  const remedy = [...soleBlockers, mainBlocker.rule]
    .map((rule) => describeBlocker(rule, job).remedy)
    .find((candidate) => candidate !== null);

  const { name } = describeBlocker(mainBlocker.rule, job);
  const detail =
    mainBlocker.rule === 'exclusion' ? ` (${formatExcludingHazards(job, verdicts)})` : '';
  const share = mainBlocker.count === verdicts.length ? 'all' : `${mainBlocker.count} of the`;
  return {
    cause: `${name}${detail} rules out ${share} ${verdicts.length} methods.`,
    remedy: remedy ? `${remedy}, or ${SPECIALIST_ADVICE}` : `Stop and ${SPECIALIST_ADVICE}`,
  };
}
