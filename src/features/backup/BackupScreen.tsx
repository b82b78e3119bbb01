import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { View } from 'react-native';

import type { PendingRestore } from '@/domain/backup/pendingRestore';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { BrandRing } from '@/shared/components/GlowRing';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListRow } from '@/shared/components/ListRow';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';

import { OperationProgress } from './OperationProgress';
import { RestoreSheet } from './RestoreSheet';
import { TotalsTable } from './TotalsTable';
import { useBackupPicker } from './useBackupPicker';
import { useDataTotals } from './useDataTotals';
import { useFileExport } from './useFileExport';
import { useProgressTracker } from './useProgressTracker';

export function BackupScreen() {
  const { t } = useLocalizer();
  const totals = useDataTotals();
  const { status, trackProgress } = useProgressTracker();
  const { exportBackup, exportSessions } = useFileExport(trackProgress);
  const pickBackup = useBackupPicker(trackProgress);
  const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);
  const hasSessions = totals.sessions !== 0;

  /** Returns a press handler that does nothing while another operation runs. */
  function ignoreWhileBusy(operation: () => Promise<void>): () => void {
    return () => {
      if (status === null) void operation();
    };
  }

  return (
    <StackScreen
      title={t('backup.title')}
      footer={
        status ? (
          <OperationProgress {...status} />
        ) : (
          <Button label={t('backup.backUpNow')} icon={Share} onPress={exportBackup} />
        )
      }
    >
      <View className="items-center px-2 pb-1 pt-4">
        <BrandRing size={88}>
          <ThemedIcon icon={Archive} size={30} color="accent" strokeWidth={1.75} />
        </BrandRing>
        <AppText role="heading" variant="subheading" align="center" className="mt-5">
          {t('backup.introTitle')}
        </AppText>
        <AppText variant="footnote" color="secondary" align="center" className="mt-1 max-w-dialog">
          {t('backup.introMessage')}
        </AppText>
      </View>
      <RowGroup className="mt-5">
        <ListRow
          icon={ArchiveRestore}
          label={t('backup.restore')}
          hint={t('backup.restoreHint')}
          onPress={ignoreWhileBusy(async () => setPendingRestore(await pickBackup()))}
        />
        <ListRow
          icon={Table}
          label={t('backup.exportCsv')}
          hint={t(hasSessions ? 'backup.exportCsvHint' : 'backup.exportCsvEmptyHint')}
          onPress={hasSessions ? ignoreWhileBusy(exportSessions) : undefined}
        />
      </RowGroup>
      <GroupHeading title={t('backup.onDevice')} />
      <TotalsTable columns={[{ title: t('backup.onDevice'), totals }]} />
      {pendingRestore && (
        <RestoreSheet restore={pendingRestore} onClose={() => setPendingRestore(null)} />
      )}
    </StackScreen>
  );
}
