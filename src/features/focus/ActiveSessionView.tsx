import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { ActiveSession } from '@/domain/schemas/timer';
import type { Countdown } from '@/domain/timer/countdown';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { ScreenFooter, STACK_CONTENT_STYLE, StackHeader } from '@/shared/layouts/StackScreen';
import { useTask } from '@/shared/store/RuntimeContext';

import { CountdownRing } from './CountdownRing';
import { SessionControls } from './SessionControls';
import { SubtaskChecklist } from './SubtaskChecklist';

interface ActiveSessionViewProps {
  session: ActiveSession;
  countdown: Countdown;
}

export function ActiveSessionView({ session, countdown }: ActiveSessionViewProps) {
  const { t, joinDetails } = useLocalizer();
  const task = useTask(session.taskId);
  const [isRingOnly, setIsRingOnly] = useState(false);
  const { cycle, breakMin } = session;

  if (isRingOnly) {
    return (
      <View className="flex-1 items-center justify-center">
        <Pressable
          role="button"
          aria-label={t('focus.showControls')}
          onPress={() => setIsRingOnly(false)}
          style={StyleSheet.absoluteFill}
        />
        <View pointerEvents="none">
          <CountdownRing countdown={countdown} color="accent" hasCaption={false} />
        </View>
      </View>
    );
  }

  return (
    <>
      <StackHeader
        title={t('focus.title')}
        exit="minimize"
        trailing={
          <IconButton icon={Moon} label={t('focus.ringOnly')} onPress={() => setIsRingOnly(true)} />
        }
      />
      <ScrollView contentContainerStyle={[STACK_CONTENT_STYLE, { justifyContent: 'center' }]}>
        {/* A shortcut for touch. The moon button is the accessible control. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setIsRingOnly(true)}
          className="my-6 self-center"
        >
          <CountdownRing countdown={countdown} color="accent" />
        </Pressable>
        <AppText variant="subheading" align="center" className="mt-1">
          {task?.title}
        </AppText>
        <AppText variant="footnote" color="secondary" align="center" className="mt-0.5">
          {joinDetails([
            cycle && t('focus.cyclePosition', cycle),
            breakMin > 0 && t('focus.thenBreak', { count: breakMin }),
          ])}
        </AppText>
        {task && <SubtaskChecklist task={task} />}
      </ScrollView>
      <ScreenFooter>
        <SessionControls session={session} />
      </ScreenFooter>
    </>
  );
}
