import { BackupError } from '@/domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupFormat';
import { decodeBackup } from '@/domain/backup/decodeBackup';
import { createPendingRestore, type PendingRestore } from '@/domain/backup/pendingRestore';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { useFailureDialog } from './useFailureDialog';
import type { TrackProgress } from './useProgressTracker';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns a function that picks and validates a file. It resolves to null unless it is valid. */
export function useBackupPicker(
  trackProgress: TrackProgress,
): () => Promise<PendingRestore | null> {
  const { store, services } = useRuntime();
  const { t } = useLocalizer();
  const showFailure = useFailureDialog();

  async function readPickedFile(): Promise<PendingRestore | null> {
    const file = await services.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new BackupError('oversized');
    }
    return trackProgress(t('backup.checking'), async (onProgress) => {
      const backup = await decodeBackup(await file.readText(), onProgress);
      return createPendingRestore(backup, store.getState().data.settings);
    });
  }

  function reportError(error: unknown): null {
    const { code, path } =
      error instanceof BackupError ? error : { code: 'unreadable' as const, path: '' };
    const values = { path, megabytes: MAX_BACKUP_MEGABYTES };
    const cause = t(`backup.error_${code}`, values);
    showFailure(t(`backup.errorTitle_${code}`), `${cause} ${t('backup.dataUnchanged')}`);
    return null;
  }

  return () => readPickedFile().catch(reportError);
}
