import type { AppData } from '@/domain/appData';
import type { ProgressListener } from '@/domain/backup/batches';
import { encodeBackup } from '@/domain/backup/encodeBackup';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import type { ExportedFile } from '@/shared/services/fileServices';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { encodeSessionsCsv } from './sessionsCsv';
import { useFailureDialog } from './useFailureDialog';
import type { TrackProgress } from './useProgressTracker';

type Encoder = (data: AppData, onProgress: ProgressListener) => Promise<string>;

export function useFileExport(trackProgress: TrackProgress) {
  const { store, actions, services } = useRuntime();
  const localizer = useLocalizer();
  const { t } = localizer;
  const showFailure = useFailureDialog();

  /** Shares nothing unless every month has loaded, so that no file has a partial history. */
  async function exportFile(baseName: string, type: ExportedFile['type'], encode: Encoder) {
    try {
      const text = await trackProgress(t('backup.preparing'), async (onProgress) =>
        (await actions.loadHistory()) ? encode(store.getState().data, onProgress) : null,
      );
      if (text === null) {
        showFailure(t('backup.exportFailedTitle'), t('backup.historyUnreadable'));
        return;
      }
      const name = `${baseName}-${store.getState().today}.${type}`;
      await services.shareFile({ name, type, text });
    } catch {
      showFailure(t('backup.exportFailedTitle'), t('backup.shareFailed'));
    }
  }

  return {
    exportBackup: () =>
      exportFile('ringlow-backup', 'json', (data, onProgress) =>
        encodeBackup(data, services.clock.getNowMs(), onProgress),
      ),
    exportSessions: () =>
      exportFile('ringlow-sessions', 'csv', (data, onProgress) =>
        encodeSessionsCsv(data, localizer, onProgress),
      ),
  };
}
