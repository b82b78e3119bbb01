export type BackupErrorCode =
  'oversized' | 'foreign' | 'malformed' | 'newerVersion' | 'invalidValue' | 'duplicateId';

/** A file that cannot be restored. `path` locates the cause, as in `tasks[2].title`. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly path = '',
  ) {
    super(`Backup file rejected with code ${code}${path && ` at ${path}`}`);
  }
}
