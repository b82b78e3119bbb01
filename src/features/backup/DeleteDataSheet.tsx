import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { OperationProgress } from './OperationProgress';
import { TotalsTable } from './TotalsTable';
import { useDataReplacement } from './useDataReplacement';
import { useDataTotals } from './useDataTotals';
import { useFileExport } from './useFileExport';
import { useProgressTracker } from './useProgressTracker';
import { WarningList } from './WarningList';

/** A sheet, not a dialog, so that it stays open below the share sheet of the offered backup. */
export function DeleteDataSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLocalizer();
  const { deleteAllData } = useActions();
  const { status, trackProgress } = useProgressTracker();
  const { exportBackup } = useFileExport(trackProgress);
  const { isReplacing, runReplacement } = useDataReplacement('delete');
  const hasSession = useAppState((state) => state.data.timer.session !== null);
  const totals = useDataTotals();

  async function deleteData(): Promise<void> {
    if (!(await runReplacement(deleteAllData))) return;
    onClose();
    router.navigate(routes.today);
  }

  return (
    <Sheet title={t('backup.deleteTitle')} subtitle={t('backup.deleteSubtitle')} onClose={onClose}>
      <View className="mt-4 gap-3">
        <TotalsTable columns={[{ title: t('backup.onDevice'), totals }]} />
        <AppText variant="footnote" color="secondary" className="px-1">
          {t('backup.deleteMessage')}
        </AppText>
        {hasSession && <WarningList messages={[t('backup.sessionWillStop')]} />}
        <View className="mt-2 gap-2">
          {status ? (
            <OperationProgress {...status} />
          ) : (
            <Button
              label={t('backup.backUpFirst')}
              variant="tonal"
              icon={Share}
              disabled={isReplacing}
              onPress={exportBackup}
            />
          )}
          <Button
            label={t('backup.deleteConfirm')}
            variant="danger"
            disabled={status !== null}
            isLoading={isReplacing}
            onPress={deleteData}
          />
        </View>
      </View>
    </Sheet>
  );
}
