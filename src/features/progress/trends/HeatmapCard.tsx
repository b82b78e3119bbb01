import { View } from 'react-native';

import {
  getFirstDateOfMonth,
  listWeeksOfMonth,
  type DateKey,
  type MonthKey,
} from '@/domain/dateKey';
import type { DailySessionTotals } from '@/domain/statistics/sessionTotals';
import { AppText } from '@/shared/components/AppText';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';
import { applyOpacity } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';

import { ChartCaption, ChartCard } from '../charts/ChartCard';

const LEVEL_OPACITIES = [0.3, 0.5, 0.75, 1];
const CELL_STYLE = { flex: 1, aspectRatio: 1, borderRadius: 2 };

interface HeatmapMonth {
  month: MonthKey;
  totals: DailySessionTotals;
}

interface MonthGridProps extends HeatmapMonth {
  getColor: (minutes: number) => string | undefined;
}

function MonthGrid({ month, totals, getColor }: MonthGridProps) {
  const { t, formatDate, formatDuration, joinDetails } = useLocalizer();
  const today = useAppState((state) => state.today);
  const firstWeekday = useSetting('firstWeekday');
  const monthStart = getFirstDateOfMonth(month);

  function getCellStyle(date: DateKey | null) {
    if (date === null) return CELL_STYLE;
    const minutes = totals.minutesByDate.get(date) ?? 0;
    return { ...CELL_STYLE, backgroundColor: getColor(minutes), opacity: date > today ? 0.45 : 1 };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails([
        formatDate(monthStart, 'monthYear'),
        formatDuration(totals.minutes),
        t('progress.labelledValue', {
          label: t('progress.activeDays'),
          value: totals.activeDates.size,
        }),
      ])}
      className="w-1/4 gap-0.5 px-1.5"
    >
      <AppText variant="tiny" color="secondary" numberOfLines={1}>
        {formatDate(monthStart, 'monthShort')}
      </AppText>
      {listWeeksOfMonth(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-0.5">
          {week.map((date, index) => (
            <View key={index} style={getCellStyle(date)} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Shades each day by its share of the highest day of `months`. */
export function HeatmapCard({ months }: { months: HeatmapMonth[] }) {
  const { t } = useLocalizer();
  const { accent, track } = usePalette();
  const colors = [track, ...LEVEL_OPACITIES.map((opacity) => applyOpacity(accent, opacity))];
  const maxMinutes = Math.max(
    0,
    ...months.flatMap(({ totals }) => [...totals.minutesByDate.values()]),
  );
  const getColor = (minutes: number) =>
    colors[minutes === 0 ? 0 : Math.ceil((minutes / maxMinutes) * LEVEL_OPACITIES.length)];
  return (
    <ChartCard title={t('progress.heatmap')}>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-2">
        {months.map((item) => (
          <MonthGrid key={item.month} {...item} getColor={getColor} />
        ))}
      </View>
      {maxMinutes === 0 ? (
        <ChartCaption label={t('progress.emptyPeriod')} />
      ) : (
        <View aria-hidden className="flex-row items-center justify-end gap-1.5">
          <AppText variant="tiny" color="secondary">
            {t('progress.less')}
          </AppText>
          <View className="w-14 flex-row gap-0.5">
            {colors.map((color) => (
              <View key={color} style={{ ...CELL_STYLE, backgroundColor: color }} />
            ))}
          </View>
          <AppText variant="tiny" color="secondary">
            {t('progress.more')}
          </AppText>
        </View>
      )}
    </ChartCard>
  );
}
