import { BACKUP_LIMITS } from './backup-limits';

const LIMITS_TEXT = `${BACKUP_LIMITS.jobCount / 1000},000 jobs or ${BACKUP_LIMITS.totalSize_bytes / 1e9} GB`;

const USER_MESSAGES = {
  Cancelled: 'Cancelled. Nothing was changed.',
  Damaged:
    'This backup is incomplete or damaged. Nothing was changed. Copy it to this phone again, or choose another backup.',
  Foreign:
    'This file is not a Footing backup. Nothing was changed. Choose a file that Footing saved.',
  NewerVersion:
    'This backup is from a newer version of Footing. Nothing was changed. Update the app, then try again.',
  UnsafeFileName:
    'This backup has been altered: one of its photos has an unsafe name. Nothing was changed. Choose another backup.',
  TooLarge: `This file is past the limits of a backup, such as ${LIMITS_TEXT}. Nothing was changed. Choose another backup.`,
  TooMuchData: `Your records are past the limits of a backup, such as ${LIMITS_TEXT}. Delete jobs you no longer need, then try again.`,
  BackupFailed:
    'The backup could not be finished. Check that the phone has free space, then try again.',
  RestoreFailed:
    'The backup could not be restored. Nothing was changed. Check that the phone has free space, then try again.',
};

export type BackupErrorCode = keyof typeof USER_MESSAGES;

/** Screens show `getBackupErrorMessage(code)`, never `message`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}

export function getBackupErrorMessage(code: BackupErrorCode): string {
  return USER_MESSAGES[code];
}

/** Rethrows any other error of `operation` as a BackupError with `code`. */
export async function runWithErrorCode<Result>(
  code: BackupErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof BackupError
      ? error
      : new BackupError(code, String(error), { cause: error });
  }
}

export function assertWithinLimit(
  name: keyof typeof BACKUP_LIMITS,
  value: number,
  code: 'TooLarge' | 'TooMuchData',
): void {
  if (value > BACKUP_LIMITS[name]) {
    throw new BackupError(
      code,
      `${name} must be at most ${BACKUP_LIMITS[name]}, received ${value}`,
    );
  }
}
