import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions } from '@/shared/store/RuntimeContext';

export function LoadFailureScreen({ status }: { status: 'failed' | 'newerFormat' }) {
  const { t } = useLocalizer();
  const { loadData } = useActions();
  return (
    <ScrollView contentContainerClassName="grow px-5 py-16">
      {status === 'failed' ? (
        <EmptyState
          icon={TriangleAlert}
          title={t('common.loadFailedTitle')}
          message={t('common.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: loadData }}
        />
      ) : (
        <EmptyState
          icon={CircleArrowUp}
          title={t('common.newerFormatTitle')}
          message={t('common.newerFormatMessage')}
        />
      )}
    </ScrollView>
  );
}
