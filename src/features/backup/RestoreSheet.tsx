import { View } from 'react-native';

import { calculateDataTotals } from '@/domain/backup/dataTotals';
import type { PendingRestore } from '@/domain/backup/pendingRestore';
import { getDateKey } from '@/domain/dateKey';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { TotalsTable } from './TotalsTable';
import { useDataReplacement } from './useDataReplacement';
import { useDataTotals } from './useDataTotals';
import { WarningList } from './WarningList';

interface RestoreSheetProps {
  restore: PendingRestore;
  onClose: () => void;
}

/** Compares a valid backup with this device, and replaces the data on confirmation. */
export function RestoreSheet({ restore, onClose }: RestoreSheetProps) {
  const { exportedAtMs, data, omittedSessionCount, detachedTaskCount } = restore;
  const { t, formatDate, formatTime } = useLocalizer();
  const { replaceData } = useActions();
  const { isReplacing, runReplacement } = useDataReplacement('restore');
  const hasSession = useAppState((state) => state.data.timer.session !== null);
  const columns = [
    { title: t('backup.onDevice'), totals: useDataTotals() },
    { title: t('backup.inBackup'), totals: calculateDataTotals(data) },
  ];
  const warnings = [
    hasSession && t('backup.sessionWillStop'),
    omittedSessionCount > 0 && t('backup.omittedSessions', { total: omittedSessionCount }),
    detachedTaskCount > 0 && t('backup.detachedTasks', { total: detachedTaskCount }),
  ].filter((warning) => warning !== false);

  async function restoreBackup(): Promise<void> {
    if (await runReplacement(() => replaceData(data))) onClose();
  }

  return (
    <Sheet
      title={t('backup.restoreTitle')}
      subtitle={t('backup.exportedAt', {
        date: formatDate(getDateKey(exportedAtMs), 'dayMonthYear'),
        time: formatTime(exportedAtMs),
      })}
      onClose={onClose}
    >
      <View className="mt-4 gap-3">
        <TotalsTable columns={columns} />
        <AppText variant="footnote" color="secondary" className="px-1">
          {t('backup.restoreMessage')}
        </AppText>
        <WarningList messages={warnings} />
        <Button
          label={t('backup.restoreConfirm')}
          variant="danger"
          isLoading={isReplacing}
          onPress={restoreBackup}
          className="mt-2"
        />
      </View>
    </Sheet>
  );
}
