import { getExpectedCountdown } from '@/domain/notifications/expectedCountdown';
import { isRtlLanguage } from '@/shared/i18n/textDirection';
import type { LiveActivityContent, WidgetContent } from '@/shared/services/widgetServices';
import { createPalette } from '@/shared/theme/palette';

import { createTimerContent } from './timerContent';
import { advanceContext, type WidgetContext } from './widgetContext';

/** A suspended app cannot end its activity, so a countdown that runs into quiet hours gets none. */
function createPermittedContent(context: WidgetContext): WidgetContent | null {
  const expected = getExpectedCountdown(context.data, context.nowMs);
  if (!expected) return null;
  const expiresEarly = expected.phase !== 'paused' && expected.expiresAtMs !== expected.endsAtMs;
  return expiresEarly ? null : createTimerContent(context);
}

function createContentAfter(current: WidgetContent, endContext: WidgetContext): WidgetContent {
  const { t } = endContext.localizer;
  return (
    createPermittedContent(endContext) ?? {
      state: 'ended',
      heading: t(current.state === 'break' ? 'focus.breakOverTitle' : 'widget.sessionComplete'),
      title: current.title,
      details: t('widget.endedDetails'),
    }
  );
}

/** Returns the expected Live Activity, or null if there should be none. */
export function createLiveActivityContent(context: WidgetContext): LiveActivityContent | null {
  const current = createPermittedContent(context);
  if (!current) return null;
  const { settings } = context.data;
  const { background, primary, secondary, accent, success } = createPalette(settings, 'night');
  const endContext = current.countdown && advanceContext(context, current.countdown.endMs);
  return {
    current,
    afterCountdown: endContext && createContentAfter(current, endContext),
    isRtl: isRtlLanguage(settings.lang),
    colors: { background, primary, secondary, focus: accent, break: success },
  };
}
