import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { canUsePlan } from '@/domain/freeLimits';
import { CALENDAR_VIEWS } from '@/domain/plan/calendarPage';
import { Button } from '@/shared/components/Button';
import { SegmentPicker } from '@/shared/components/SegmentPicker';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabFrame, TabTitle } from '@/shared/layouts/TabScreen';
import type { Runtime } from '@/shared/store/runtime';
import { useAppState, useRuntime } from '@/shared/store/RuntimeContext';

import { Agenda } from './agenda/Agenda';
import { CalendarCard } from './calendar/CalendarCard';
import { createCalendarStore } from './calendarStore';
import { createDragController } from './drag/dragController';
import { DragScrollView } from './drag/DragScrollView';
import { LockedPlan } from './LockedPlan';
import { PlanContext, usePlanControllers, useSelectedPage } from './PlanContext';
import { useDateParam } from './useDateParam';

function createControllers(runtime: Runtime) {
  const calendar = createCalendarStore(runtime.store);
  return { calendar, dragController: createDragController(calendar, runtime) };
}

function UnlockedPlan() {
  const { t } = useLocalizer();
  const { calendar } = usePlanControllers();
  const today = useAppState((state) => state.today);
  const page = useSelectedPage();
  const navigation = useNavigation<{ setParams: (params: { date: undefined }) => void }>();
  const requestedDate = useDateParam();

  // The parameter is cleared, so that a second link to the same date selects it again.
  useEffect(() => {
    if (!requestedDate) return;
    calendar.selectDate(requestedDate);
    navigation.setParams({ date: undefined });
  }, [calendar, navigation, requestedDate]);

  const todayButton = page.date !== today && (
    <Button
      variant="tonal"
      size="small"
      label={t('common.today')}
      onPress={() => calendar.selectDate(today)}
    />
  );
  const header = (
    <>
      <TabTitle title={t('common.tabPlan')} trailing={todayButton} />
      <SegmentPicker
        label={t('plan.viewLabel')}
        options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`plan.view_${value}`) }))}
        value={page.view}
        onChange={calendar.selectView}
      />
    </>
  );
  return (
    <TabFrame>
      <DragScrollView header={header}>
        <View className="pt-3">
          <CalendarCard />
        </View>
        <Agenda key={`${page.view}/${page.date}`} page={page} />
      </DragScrollView>
    </TabFrame>
  );
}

export function PlanTabScreen() {
  const runtime = useRuntime();
  const [controllers] = useState(() => createControllers(runtime));
  const isUnlocked = useAppState(({ data }) => canUsePlan(data.settings));
  if (!isUnlocked) return <LockedPlan />;
  return (
    <PlanContext value={controllers}>
      <UnlockedPlan />
    </PlanContext>
  );
}
