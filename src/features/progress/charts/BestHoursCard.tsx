import { View } from 'react-native';

import { findBestHours, listHoursOfDay } from '@/domain/statistics/bestHours';
import { AppText } from '@/shared/components/AppText';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useSetting } from '@/shared/store/RuntimeContext';

import { ChartBar } from './ChartBar';
import { ChartCaption, ChartCard } from './ChartCard';

const CHART_HEIGHT = 56;
const HOURS_PER_AXIS_LABEL = 6;

export function BestHoursCard({ minutesByHour }: { minutesByHour: Map<number, number> }) {
  const { t, formatDuration, formatMinuteOfDay, joinDetails } = useLocalizer();
  const dayStartHour = useSetting('dayStartHour');
  const hours = listHoursOfDay(dayStartHour);
  const getMinutes = (hour: number) => minutesByHour.get(hour) ?? 0;
  const formatHour = (hour: number) => formatMinuteOfDay(hour * 60);
  const maxMinutes = Math.max(...hours.map(getMinutes));
  const bestHours = findBestHours(minutesByHour, dayStartHour);
  const [firstBestHour] = bestHours;
  const bestRange =
    firstBestHour === undefined
      ? undefined
      : t('progress.range', {
          start: formatHour(firstBestHour),
          end: formatHour(firstBestHour + bestHours.length),
        });
  const hourDescriptions = hours
    .filter((hour) => getMinutes(hour) > 0)
    .map((hour) =>
      t('progress.labelledValue', {
        label: formatHour(hour),
        value: formatDuration(getMinutes(hour)),
      }),
    );

  return (
    <ChartCard title={t('progress.bestHours')} detail={bestRange}>
      <View
        accessible
        role="img"
        aria-label={joinDetails([t('progress.hourChart'), ...hourDescriptions])}
        className="gap-1.5"
      >
        <View className="flex-row items-end gap-1">
          {hours.map((hour) => (
            <View key={hour} className="flex-1">
              <ChartBar
                value={getMinutes(hour)}
                maxValue={maxMinutes}
                maxHeight={CHART_HEIGHT}
                isHighlighted={bestHours.includes(hour)}
              />
            </View>
          ))}
        </View>
        <View className="flex-row gap-1">
          {hours
            .filter((_, index) => index % HOURS_PER_AXIS_LABEL === 0)
            .map((hour) => (
              <AppText key={hour} variant="tiny" color="secondary" className="flex-1">
                {formatHour(hour)}
              </AppText>
            ))}
        </View>
      </View>
      {maxMinutes === 0 && <ChartCaption label={t('progress.emptyHours')} />}
    </ChartCard>
  );
}
