import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/shared/components/EmptyState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';

import { StackScreen } from './StackScreen';

/** Shown for an unknown path, and for a link to a deleted record. */
export function NotFoundScreen() {
  const { t } = useLocalizer();
  return (
    <StackScreen>
      <EmptyState
        icon={SearchX}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToToday'), onPress: () => router.dismissTo(routes.today) }}
      />
    </StackScreen>
  );
}
