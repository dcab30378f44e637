import type { ReadinessBlocker } from '@/domain/job-status';

export const BLOCKER_MESSAGES: Record<ReadinessBlocker, string> = {
  NoMethod: 'Choose a method for this job.',
  MethodNotSuitable: 'The selected method no longer suits this job. Choose another.',
  PadsNeeded: 'Choose pads that the ground can take.',
  InspectionMissing: 'Run the pre-use inspection.',
  InspectionFailed: 'Do not use: it failed its inspection.',
  InspectionFailNotSubmitted: 'An unfinished inspection has a Fail. Finish it first.',
  InspectionHeightChanged: 'The height has changed. Inspect the tower again.',
  InspectionFiguresChanged: 'The equipment’s figures have changed. Inspect it again.',
  InspectionExpired: 'The inspection has expired. Inspect it again.',
};
