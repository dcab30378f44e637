import type { AccessMethod } from './catalogue-types';
import { getHeightLimit } from './geometry';
import { MAX_UTILISATION_PCT } from './ground-bearing';
import type { JobConditions } from './record-types';
import type { Finding, GroundAssessment } from './verdict-types';

const MAX_SCORE = 100;
const MAX_HEIGHT_PENALTY = 40;
const PENALTY_FREE_UTILISATION_PCT = 50;
const FINDING_PENALTIES: Partial<Record<Finding['rule'], number>> = { task: 30, duration: 40 };

function calculateHeightPenalty(method: AccessMethod, job: JobConditions): number {
  const heightLimit_m = getHeightLimit(method, job.isIndoors);
  const margin_m = Math.abs(heightLimit_m - job.height_m);
  return (MAX_HEIGHT_PENALTY * margin_m) / Math.max(heightLimit_m, job.height_m);
}

function calculateGroundPenalty({ bearing, isAwaitingPads }: GroundAssessment): number {
  const utilisation_pct = isAwaitingPads ? MAX_UTILISATION_PCT : bearing.utilisation_pct;
  return Math.max(0, utilisation_pct - PENALTY_FREE_UTILISATION_PCT) / 2;
}

function sumFindingPenalties(findings: Finding[]): number {
  return findings.reduce((sum, { rule }) => sum + (FINDING_PENALTIES[rule] ?? 0), 0);
}

export function calculateScore(input: {
  method: AccessMethod;
  job: JobConditions;
  ground: GroundAssessment;
  findings: Finding[];
}): number {
  const penalty =
    calculateHeightPenalty(input.method, input.job) +
    calculateGroundPenalty(input.ground) +
    sumFindingPenalties(input.findings);
  return Math.max(0, MAX_SCORE - penalty);
}
