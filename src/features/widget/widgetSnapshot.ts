import { hasUsedApp } from '@/domain/appData';
import type { Energy } from '@/domain/schemas/fields';
import type { Settings } from '@/domain/schemas/settings';
import type { Task } from '@/domain/schemas/task';
import { selectNextTask } from '@/domain/tasks/suggestions';
import { isRtlLanguage } from '@/shared/i18n/textDirection';
import { routes } from '@/shared/navigation/routes';
import type { WidgetColors, WidgetSnapshot } from '@/shared/services/widgetServices';
import type { ColorMode } from '@/shared/theme/accentThemes';
import { createPalette } from '@/shared/theme/palette';

import { createStartPath, createStartRequest } from './startLink';
import { createTimerContent } from './timerContent';
import type { WidgetContext } from './widgetContext';

interface ColorOptions {
  energy?: Energy;
  isBreak?: boolean;
}

function createColors(settings: Settings, systemMode: ColorMode, options: ColorOptions) {
  const palette = createPalette(settings, settings.dark === 'system' ? systemMode : settings.dark);
  return {
    background: palette.card,
    primary: palette.primary,
    secondary: palette.secondary,
    accent: options.isBreak ? palette.success : palette.accent,
    fill: options.isBreak ? palette.success : palette.fill,
    onFill: options.isBreak ? palette.inverse : palette.white,
    tint: palette.tint,
    energy: palette[options.energy ?? 'secondary'],
  } as WidgetColors;
}

function createAppearance(settings: Settings, options: ColorOptions = {}) {
  return {
    isRtl: isRtlLanguage(settings.lang),
    colors: {
      light: createColors(settings, 'light', options),
      dark: createColors(settings, 'dark', options),
    },
  };
}

function createNextSnapshot(task: Task, { data, localizer }: WidgetContext): WidgetSnapshot {
  const { t, formatMinutes, formatPreset } = localizer;
  const request = createStartRequest(task.id, data.settings);
  const presetLabel = formatPreset(data.settings.lastPreset);
  return {
    state: 'next',
    heading: t('today.nextBestSession'),
    title: task.title,
    details: formatMinutes(task.estimateMin),
    action: { label: t('common.start'), path: createStartPath(request) },
    suggestion: {
      energyLabel: t(`common.energy_${task.energy}`),
      presetLabel,
      quickStartLabel: t('today.quickStart', { preset: presetLabel }),
      request,
    },
    ...createAppearance(data.settings, { energy: task.energy }),
  };
}

function createEmptySnapshot({ data, localizer: { t } }: WidgetContext): WidgetSnapshot {
  return {
    state: 'empty',
    heading: t('widget.appName'),
    title: t(hasUsedApp(data) ? 'today.allDoneTitle' : 'today.emptyTitle'),
    details: t('widget.emptyDetails'),
    action: { label: t('today.addTask'), path: routes.newTask },
    ...createAppearance(data.settings),
  };
}

/** The snapshot for data that could not be loaded. */
export function createUnavailableSnapshot({ data, localizer }: WidgetContext): WidgetSnapshot {
  const { t } = localizer;
  return {
    state: 'unavailable',
    heading: t('widget.appName'),
    title: t('common.loadFailedTitle'),
    details: t('widget.unavailableDetails'),
    action: { label: t('widget.openApp'), path: routes.today },
    ...createAppearance(data.settings),
  };
}

export function createWidgetSnapshot(context: WidgetContext): WidgetSnapshot {
  const { data, localizer } = context;
  const timerContent = createTimerContent(context);
  if (timerContent) {
    return {
      ...timerContent,
      action: { label: localizer.t('widget.openTimer'), path: routes.focus },
      ...createAppearance(data.settings, { isBreak: timerContent.state === 'break' }),
    };
  }
  const task = selectNextTask(data);
  return task ? createNextSnapshot(task, context) : createEmptySnapshot(context);
}
