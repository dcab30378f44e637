import type {
  Inspection,
  InspectionAnswer,
  Job,
  SetDownSummary,
  Timestamp,
} from '@/domain/record-types';
import type { DisplayState } from '@/domain/verdict-types';

/** A tag, or one failed inspection. */
export interface ReportSubject {
  reference: string;
  state: DisplayState;
  job: Job;
  summary: SetDownSummary;
  inspection: Inspection;
  /** The answers that failed a later re-inspection of the tag. */
  laterFailures: InspectionAnswer[];
  /** When a re-inspection failed or replaced the tag. null if none has. */
  withdrawnAt: Timestamp | null;
}

export interface ReportPhoto {
  /** null when the file is missing. */
  dataUri: string | null;
  caption: string;
}

/** Base64 font files. */
export interface ReportFonts {
  regular: string;
  semibold: string;
}

export interface ReportInput extends ReportSubject {
  photos: ReportPhoto[];
  fonts: ReportFonts;
  printedAt: Timestamp;
}
