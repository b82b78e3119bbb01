import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { DateKey, MonthKey } from '@/domain/dateKey';
import { sumPlannedMinutes } from '@/domain/plan/agenda';
import type { PlannedSession } from '@/domain/schemas/session';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { PressTarget } from '@/shared/components/PressTarget';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import type { ColorName } from '@/shared/theme/palette';

import { useCalendarState } from '../PlanContext';

/** Seven columns have no room for larger text. The list below the calendar scales fully. */
export const MAX_CELL_FONT_SCALE = 1.3;

type Tense = 'past' | 'current' | 'future';

export const TENSE_COLORS: Record<Tense, ColorName> = {
  past: 'secondary',
  current: 'accent',
  future: 'primary',
};

/** Compares two dates, or two months. */
export function getTense(key: DateKey | MonthKey, currentKey: DateKey | MonthKey): Tense {
  if (key === currentKey) return 'current';
  return key < currentKey ? 'past' : 'future';
}

/** One centred line of a cell. */
export function CellText(props: AppTextProps) {
  return (
    <AppText
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      {...props}
    />
  );
}

/** The total of a cell in its shortest form, such as `2h20`. */
export function CellDuration({ minutes, ...textProps }: AppTextProps & { minutes: number }) {
  const { t, localizeDigits } = useLocalizer();
  const hours = Math.floor(minutes / 60);
  const remainder = minutes % 60;

  function formatTotal(): string {
    if (hours === 0) return t('plan.cellMinutes', { minutes });
    if (remainder === 0) return t('plan.cellHours', { hours });
    const paddedMinutes = localizeDigits(String(remainder).padStart(2, '0'));
    return t('plan.cellHoursMinutes', { hours, minutes: paddedMinutes });
  }

  return (
    <CellText variant="tiny" color="secondary" {...textProps}>
      {minutes > 0 ? formatTotal() : '\u00A0'}
    </CellText>
  );
}

interface CalendarCellProps extends PropsWithChildren {
  cellKey: DateKey | MonthKey;
  /** The date or month in words, for screen readers. */
  name: string;
  hint?: string;
  tense: Tense;
  sessions: PlannedSession[];
  isSelected: boolean;
  onSelect: (cellKey: DateKey | MonthKey) => void;
}

/** A day or a month. Under a drag it has a dashed outline, red if it refuses the drop. */
export function CalendarCell(props: CalendarCellProps) {
  const { cellKey, name, hint, tense, sessions, isSelected, onSelect, children } = props;
  const { t, joinDetails } = useLocalizer();
  const playHaptic = useHaptics();
  const isDropTarget = useCalendarState(({ drag }) => drag?.target?.key === cellKey);
  const isUnavailable = useCalendarState(({ drag }) => drag !== null && tense === 'past');
  const total = t('common.minutes', { count: sumPlannedMinutes(sessions) });
  return (
    <View className="flex-1">
      <PressTarget
        role="radio"
        aria-label={joinDetails([name, sessions.length > 0 && t('plan.plannedTotal', { total })])}
        aria-checked={isSelected}
        accessibilityHint={hint}
        disabled={isUnavailable}
        testID={`calendar-cell-${cellKey}`}
        onPress={() => {
          playHaptic('selection');
          onSelect(cellKey);
        }}
        className={clsx(
          'flex-1 items-center justify-center rounded-control',
          isSelected ? 'bg-tint' : 'bg-transparent',
        )}
      >
        {children}
      </PressTarget>
      {isDropTarget && (
        <View
          pointerEvents="none"
          className={clsx(
            'absolute inset-0 rounded-control border-2 border-dashed',
            isUnavailable ? 'border-danger' : 'border-accent',
          )}
        />
      )}
    </View>
  );
}
