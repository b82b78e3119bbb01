import { AppText } from '@/shared/components/AppText';
import { LoadingState } from '@/shared/components/LoadingState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { useAppState } from '@/shared/store/RuntimeContext';

/** Shown while the history is not loaded. After a failed read, `StorageNotice` offers Retry. */
export function PendingHistory() {
  const { t } = useLocalizer();
  const hasFailed = useAppState((state) => state.historyStatus === 'failed');
  if (!hasFailed) return <LoadingState />;
  return (
    <AppText variant="footnote" color="secondary" align="center" className="p-5">
      {t('history.unavailable')}
    </AppText>
  );
}

export function PendingHistoryScreen() {
  return (
    <StackScreen>
      <PendingHistory />
    </StackScreen>
  );
}
