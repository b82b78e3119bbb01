import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RunningTimerBar } from '@/features/focus/RunningTimerBar';
import { AppText } from '@/shared/components/AppText';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { applyOpacity } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';
import { SHADOWS } from '@/shared/theme/tokens';

export const TABS = [
  { name: 'index', icon: Sun, labelKey: 'common.tabToday' },
  { name: 'tasks', icon: ListChecks, labelKey: 'common.tabTasks' },
  { name: 'plan', icon: CalendarDays, labelKey: 'common.tabPlan' },
  { name: 'progress', icon: ChartColumn, labelKey: 'common.tabProgress' },
  { name: 'settings', icon: Settings2, labelKey: 'common.tabSettings' },
] as const;

/** Fades the content out behind the bars, so that no text shows between or below them. */
function ContentFade() {
  const { background } = usePalette();
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[applyOpacity(background, 0), background, background]}
      locations={[0, 0.5, 1]}
      style={[StyleSheet.absoluteFill, { top: -12 }]}
    />
  );
}

interface FloatingTabBarProps extends BottomTabBarProps {
  onHeightChange: (height: number) => void;
}

export function FloatingTabBar({ state, navigation, onHeightChange }: FloatingTabBarProps) {
  const { t } = useLocalizer();
  const playHaptic = useHaptics();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const activeName = state.routes[state.index]?.name;
  return (
    <View
      pointerEvents="box-none"
      // A hidden view can report a height of 0, which would render every tab again.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
      className={clsx(
        'absolute bottom-0 w-full max-w-content gap-2 self-center',
        isNarrow ? 'px-2' : 'px-4',
      )}
      style={{ paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <ContentFade />
      <RunningTimerBar />
      <View
        role="tablist"
        className="flex-row rounded-full border border-outline bg-card p-[5px]"
        style={SHADOWS.floating}
      >
        {TABS.map(({ name, icon, labelKey }) => {
          const isActive = name === activeName;
          const color = isActive ? 'accent' : 'secondary';
          return (
            <PressTarget
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => {
                playHaptic('selection');
                navigation.navigate(name);
              }}
              className={clsx(
                'min-h-[50px] items-center justify-center gap-0.5 rounded-full',
                isNarrow ? 'flex-auto' : 'flex-1',
                isActive ? 'bg-tint' : 'bg-transparent',
              )}
            >
              <ThemedIcon icon={icon} color={color} />
              <AppText
                variant="tiny"
                weight="semibold"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                adjustsFontSizeToFit
              >
                {t(labelKey)}
              </AppText>
            </PressTarget>
          );
        })}
      </View>
    </View>
  );
}
