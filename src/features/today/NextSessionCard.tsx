import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import type { Task } from '@/domain/schemas/task';
import { useSessionLauncher } from '@/features/focus/useSessionLauncher';
import { AppText } from '@/shared/components/AppText';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { GradientCard } from '@/shared/components/GradientCard';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useSetting } from '@/shared/store/RuntimeContext';

export function NextSessionCard({ task }: { task: Task }) {
  const { t, formatMinutes, formatPreset, joinDetails } = useLocalizer();
  const { openSetup, startDefaultPreset } = useSessionLauncher();
  const workingStyle = useSetting('workingStyle');
  const preset = formatPreset(useSetting('lastPreset'));
  return (
    <GradientCard
      role="region"
      aria-label={t('today.nextBestSession')}
      className="rounded-hero p-5"
    >
      <View
        className="absolute h-[190px] w-[190px] rounded-full border-[18px] border-white/10"
        style={{ top: -64, end: -56 }}
      />
      <AppText role="heading" variant="overline" color="white">
        {t('today.nextBestSession')}
      </AppText>
      <AppText variant="heading" color="white" numberOfLines={3} className="mt-1">
        {task.title}
      </AppText>
      <View className="mt-2 flex-row flex-wrap items-center gap-2">
        <View className="rounded-full bg-card px-2 py-0.5">
          <EnergyLabel energy={task.energy} />
        </View>
        <AppText variant="footnote" color="white" className="shrink">
          {joinDetails([formatMinutes(task.estimateMin), t(`today.reason_${workingStyle}`)])}
        </AppText>
      </View>
      <View className="mt-4 flex-row flex-wrap gap-2">
        <PressTarget
          aria-label={t('common.start')}
          onPress={() => openSetup(task.id)}
          className="min-h-[52px] grow items-center justify-center rounded-full bg-white px-5"
        >
          <AppText variant="headline" weight="bold" color="gradientEnd">
            {t('common.start')}
          </AppText>
        </PressTarget>
        <PressTarget
          aria-label={t('today.quickStart', { preset })}
          onPress={() => startDefaultPreset(task.id)}
          className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-white/15 px-5"
        >
          <ThemedIcon icon={Play} size={13} color="white" isFilled />
          <AppText variant="label" color="white">
            {preset}
          </AppText>
        </PressTarget>
      </View>
    </GradientCard>
  );
}
