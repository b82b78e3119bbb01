import Sunrise from 'lucide-react-native/icons/sunrise';
import { ScrollView, View } from 'react-native';

import type { Countdown } from '@/domain/timer/countdown';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { ScreenFooter, STACK_CONTENT_STYLE, StackHeader } from '@/shared/layouts/StackScreen';
import { useActions } from '@/shared/store/RuntimeContext';

import { CountdownRing } from './CountdownRing';
import { FollowUpActions } from './FollowUpActions';

export function BreakView({ countdown }: { countdown: Countdown }) {
  const { t } = useLocalizer();
  const { dismissBreak } = useActions();
  return (
    <>
      <StackHeader title={t('focus.break')} exit="minimize" />
      <ScrollView contentContainerStyle={[STACK_CONTENT_STYLE, { justifyContent: 'center' }]}>
        <View className="my-6 items-center">
          <CountdownRing countdown={countdown} color="success" />
        </View>
        <AppText variant="subheading" align="center" className="mt-1">
          {t('focus.breakTitle')}
        </AppText>
        <AppText color="secondary" align="center" className="mt-1">
          {t('focus.breakMessage')}
        </AppText>
      </ScrollView>
      <ScreenFooter>
        <Button label={t('focus.skipBreak')} variant="tonal" onPress={dismissBreak} />
      </ScreenFooter>
    </>
  );
}

export function BreakOverView() {
  const { t } = useLocalizer();
  return (
    <>
      <ScrollView contentContainerStyle={STACK_CONTENT_STYLE}>
        <EmptyState
          icon={Sunrise}
          title={t('focus.breakOverTitle')}
          message={t('focus.breakOverMessage')}
        />
      </ScrollView>
      <ScreenFooter>
        <FollowUpActions />
      </ScreenFooter>
    </>
  );
}
