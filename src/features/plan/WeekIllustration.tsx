import { View } from 'react-native';

import { getFirstDateOfWeek, listDates } from '@/domain/dateKey';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';
import { SHADOWS } from '@/shared/theme/tokens';

import { CellText } from './calendar/CalendarCell';

/** The heights of the blocks in each column, from the top. */
const BLOCK_HEIGHTS = [[26, 44], [20, 26, 52], [44], [26], [20, 44], [26], [20]];
const DROP_COLUMN_INDEX = 3;

function DraggedBlock() {
  const directionSign = useIsRtl() ? -1 : 1;
  const transform = [
    { translateX: directionSign * 16 },
    { translateY: -26 },
    { rotate: `${directionSign * 10}deg` },
  ];
  return (
    <View className="h-11">
      <View className="absolute inset-0 rounded-chip border-2 border-dashed border-white/70" />
      <View className="h-11 rounded-chip bg-white" style={[SHADOWS.floating, { transform }]} />
    </View>
  );
}

/** A decorative week of timeboxes, one of which is being dragged. */
export function WeekIllustration() {
  const { formatDate } = useLocalizer();
  const today = useAppState((state) => state.today);
  const dates = listDates(getFirstDateOfWeek(today, useSetting('firstWeekday')), 7);
  return (
    <View aria-hidden className="mt-5 flex-row items-end gap-2">
      {dates.map((date, columnIndex) => (
        <View key={date} className="flex-1 gap-1">
          {columnIndex === DROP_COLUMN_INDEX && <DraggedBlock />}
          {BLOCK_HEIGHTS[columnIndex]?.map((height) => (
            <View key={height} className="rounded-chip bg-white/25" style={{ height }} />
          ))}
          <CellText variant="caption" weight="semibold" color="white" className="mt-1">
            {formatDate(date, 'weekdayInitial')}
          </CellText>
        </View>
      ))}
    </View>
  );
}
