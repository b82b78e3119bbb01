import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folder from 'lucide-react-native/icons/folder';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { FREE_LIMITS, type FreeLimit } from '@/domain/freeLimits';
import { useHaptics } from '@/shared/hooks/useHaptics';
import type { Localizer } from '@/shared/i18n/localizer';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

const LIMIT_ICONS: Record<FreeLimit, LucideIcon> = {
  openTasks: ListChecks,
  projects: Folder,
  rescues: LifeBuoy,
  rescheduleDate: CalendarClock,
  history: TrendingUp,
  themes: Palette,
  reminders: BellRing,
  plan: CalendarDays,
};

function getLimitTitle(limit: FreeLimit, { t }: Localizer): string {
  switch (limit) {
    case 'openTasks':
      return t('upgrade.limitTitle_openTasks', { count: FREE_LIMITS.openTaskCount });
    case 'projects':
      return t('upgrade.limitTitle_projects', { count: FREE_LIMITS.projectCount });
    case 'rescues':
      return t('upgrade.limitTitle_rescues', { count: FREE_LIMITS.dailyRescueCount });
    case 'history':
      return t('upgrade.limitTitle_history', { count: FREE_LIMITS.historyDayCount });
    default:
      return t(`upgrade.limitTitle_${limit}`);
  }
}

/** Names the free limit that was reached. Upgrade opens on top, so a draft below it stays. */
export function LimitPrompt() {
  const localizer = useLocalizer();
  const { showDialog } = useOverlays();
  const { setReachedLimit } = useActions();
  const playHaptic = useHaptics();
  const reachedLimit = useAppState((state) => state.reachedLimit);

  const showPrompt = useEffectEvent(async (limit: FreeLimit) => {
    const { t } = localizer;
    setReachedLimit(null);
    Keyboard.dismiss();
    playHaptic('warning');
    const choice = await showDialog({
      icon: LIMIT_ICONS[limit],
      title: getLimitTitle(limit, localizer),
      message: t(`upgrade.limitMessage_${limit}`),
      choices: [{ value: 'upgrade', label: t('upgrade.seePro') }],
      cancelLabel: t('upgrade.notNow'),
    });
    if (choice === 'upgrade') router.navigate(routes.upgrade);
  });

  useEffect(() => {
    if (reachedLimit) void showPrompt(reachedLimit);
  }, [reachedLimit]);

  return null;
}
