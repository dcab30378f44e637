export type RuleErrorCode =
  | 'JobNotFound'
  | 'JobTagged'
  | 'JobNotTagged'
  | 'JobNotReady'
  | 'TagSuperseded'
  | 'MethodNotSuitable'
  | 'InspectionIncomplete'
  | 'InspectionOutdated'
  | 'PhotoNotMissing'
  | 'PhotoLimitReached';

/** A change that a rule refuses. Screens show the text for `code`, never `message`. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
