/** Enforced on backup as well as on restore, so the app never writes a file that it would refuse. */
export const BACKUP_LIMITS = {
  jobCount: 20_000,
  /** Over all tables. */
  rowCount: 500_000,
  imageSize_bytes: 25e6,
  totalSize_bytes: 32e9,
};
