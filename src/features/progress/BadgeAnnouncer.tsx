import { router } from 'expo-router';
import { MotiView } from 'moti';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AppData } from '@/domain/appData';
import { listBadgeStatuses, type BadgeStatus } from '@/domain/rewards/badges';
import { CARD_CLASSES } from '@/shared/components/Card';
import { PressTarget } from '@/shared/components/PressTarget';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import { routes } from '@/shared/navigation/routes';
import { useRuntime } from '@/shared/store/RuntimeContext';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { DURATION_MS, SHADOWS } from '@/shared/theme/tokens';

import { UnlockedBadgeRow } from './badges/UnlockedBadgeRow';

const BANNER_DURATION_MS = 6000;
/** Lets a screen reader finish the toast of the same action, which would interrupt the banner. */
const SPEECH_DELAY_MS = 1500;

/** Returns the badges that one action unlocked and that the session summary does not show. */
function listCodesToAnnounce(before: AppData, after: AppData): string[] {
  // A restore replaces `settings` too, which no action that unlocks a badge does.
  if (after.settings !== before.settings) return [];
  return after.progress.badges
    .slice(before.progress.badges.length)
    .map(({ code }) => code)
    .filter((code) => !after.timer.result?.unlockedBadgeCodes.includes(code));
}

function BadgeBanner({ badge, onDismiss }: { badge: BadgeStatus; onDismiss: () => void }) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const message = t('rewards.badgeUnlocked', { name: t(`rewards.badge_${badge.code}`) });

  useEffect(() => {
    const timeouts = [
      setTimeout(() => AccessibilityInfo.announceForAccessibility(message), SPEECH_DELAY_MS),
      setTimeout(onDismiss, BANNER_DURATION_MS),
    ];
    return () => timeouts.forEach(clearTimeout);
  }, [message, onDismiss]);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: insets.top + 8 }}>
      <MotiView
        from={{ opacity: 0, translateY: isReducedMotion ? 0 : -16 }}
        animate={{ opacity: 1, translateY: 0 }}
        transition={{ type: 'timing', duration: DURATION_MS.normal }}
        style={CONTENT_COLUMN_STYLE}
      >
        <ThemeScope surface="dark">
          <PressTarget
            aria-label={message}
            onPress={() => {
              onDismiss();
              router.navigate(routes.badges);
            }}
            className={CARD_CLASSES}
            style={SHADOWS.floating}
          >
            <UnlockedBadgeRow badge={badge} />
          </PressTarget>
        </ThemeScope>
      </MotiView>
    </View>
  );
}

/** Shows badges unlocked outside a session, one at a time, at the top: a toast would hide Undo. */
export function BadgeAnnouncer() {
  const { store } = useRuntime();
  const [queue, setQueue] = useState<BadgeStatus[]>([]);
  const dequeueBadge = useCallback(() => setQueue((badges) => badges.slice(1)), []);

  useEffect(
    () =>
      store.subscribe(({ data, today }, previous) => {
        const codes = listCodesToAnnounce(previous.data, data);
        if (codes.length === 0) return;
        const newBadges = listBadgeStatuses(data.progress, today).filter(({ code }) =>
          codes.includes(code),
        );
        setQueue((badges) => [...badges, ...newBadges]);
      }),
    [store],
  );

  const [badge] = queue;
  return badge ? <BadgeBanner key={badge.code} badge={badge} onDismiss={dequeueBadge} /> : null;
}
