import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { hasUsedApp } from '@/domain/appData';
import type { Task } from '@/domain/schemas/task';
import { TodayGoals } from '@/features/progress/TodayGoals';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabTitle } from '@/shared/layouts/TabScreen';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { LevelBar } from './LevelBar';
import { NextSessionCard } from './NextSessionCard';
import { StreakPill } from './StreakPill';

function openTaskEditor(): void {
  router.navigate(routes.newTask);
}

export function useIsNewUser(): boolean {
  return useAppState(({ data, historyStatus }) => historyStatus === 'ready' && !hasUsedApp(data));
}

/** Everything above the lists of Today. */
export function TodayHeader({ nextTask }: { nextTask: Task | undefined }) {
  const { t, formatDate } = useLocalizer();
  const today = useAppState((state) => state.today);
  const isNewUser = useIsNewUser();
  const titleProps = { title: t('common.tabToday'), caption: formatDate(today, 'weekdayDayMonth') };
  const addAction = { label: t('today.addTask'), icon: Plus, onPress: openTaskEditor };

  if (isNewUser) {
    return (
      <>
        <TabTitle {...titleProps} />
        <EmptyState
          icon={ListPlus}
          title={t('today.emptyTitle')}
          message={t('today.emptyMessage')}
          action={addAction}
        />
      </>
    );
  }
  return (
    <>
      <TabTitle
        {...titleProps}
        trailing={
          <View className="flex-row items-center gap-2">
            <StreakPill />
            {nextTask && <IconButton {...addAction} />}
          </View>
        }
      />
      <View className="gap-3">
        <LevelBar />
        {nextTask && <NextSessionCard task={nextTask} />}
        <TodayGoals />
      </View>
      {!nextTask && (
        <EmptyState
          isCompact
          icon={CheckCheck}
          title={t('today.allDoneTitle')}
          message={t('today.allDoneMessage')}
          action={addAction}
        />
      )}
    </>
  );
}
