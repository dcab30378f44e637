import { FLAGS, type Finding, type Flag, type Verdict } from './verdict-types';

/** Sort comparator: Go, then Check, then NotSuitable. */
export function compareFlags(left: Flag, right: Flag): number {
  return FLAGS.indexOf(left) - FLAGS.indexOf(right);
}

/** Drops the rules that found nothing and sorts the rest worst first, keeping their order in ties. */
export function collectFindings(ruleResults: (Finding | null)[]): Finding[] {
  return ruleResults
    .filter((finding) => finding !== null)
    .sort((left, right) => compareFlags(right.flag, left.flag));
}

/** The findings that the user must still deal with. */
export function listOpenFindings(verdict: Verdict): Finding[] {
  return verdict.findings.filter(({ flag }) => flag !== 'Go');
}
