import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Move from 'lucide-react-native/icons/move';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { GradientCard } from '@/shared/components/GradientCard';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabScreen } from '@/shared/layouts/TabScreen';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { WeekIllustration } from './WeekIllustration';

/** The Plan tab of a free user. */
export function LockedPlan() {
  const { t } = useLocalizer();
  const sessionCount = useAppState(({ data }) => data.plannedSessions.length);
  return (
    <TabScreen title={t('common.tabPlan')}>
      <View className="gap-3">
        <GradientCard className="rounded-hero p-5">
          <AppText variant="overline" color="white">
            {t('plan.lockedOverline')}
          </AppText>
          <AppText role="heading" variant="heading" color="white" className="mt-1">
            {t('plan.lockedTitle')}
          </AppText>
          <WeekIllustration />
        </GradientCard>
        <Button
          icon={Sparkles}
          label={t('plan.unlock')}
          onPress={() => router.navigate(routes.upgrade)}
        />
        <RowGroup>
          <ListRow
            icon={CalendarRange}
            label={t('plan.lockedViews')}
            hint={t('plan.lockedViewsHint')}
          />
          <ListRow icon={Move} label={t('plan.lockedDrag')} hint={t('plan.lockedDragHint')} />
          {sessionCount > 0 && (
            <ListRow
              icon={ShieldCheck}
              label={t('plan.lockedKept', { count: sessionCount })}
              hint={t('plan.lockedKeptHint')}
            />
          )}
        </RowGroup>
      </View>
    </TabScreen>
  );
}
