import { MAX_PHOTO_COUNT } from '@/domain/photo';
import { RuleError, type RuleErrorCode } from '@/domain/rule-error';

export const SAVE_FAILED_MESSAGE =
  'Could not save. Check that the phone has space, then try again.';

const RULE_ERROR_MESSAGES: Record<RuleErrorCode, string> = {
  JobNotFound: 'This job has been deleted.',
  JobTagged: 'This job is tagged, so it cannot be changed. Duplicate it instead.',
  JobNotTagged: 'Finalise the job first.',
  JobNotReady: 'This job is not ready. See what is left to do.',
  TagSuperseded: 'A newer tag replaces this one. Re-inspect that instead.',
  MethodNotSuitable: 'That method is Not Suitable for this job.',
  InspectionIncomplete: 'Answer every item first.',
  InspectionOutdated: 'These answers are out of date. Go through the checklist again.',
  PhotoNotMissing: 'That photo is not missing, so it cannot be retaken.',
  PhotoLimitReached: `A job holds ${MAX_PHOTO_COUNT} photos. Delete one first.`,
};

/** User-facing text: the rule that refused the change, else `fallbackMessage`. */
export function getErrorMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof RuleError ? RULE_ERROR_MESSAGES[error.code] : fallbackMessage;
}
