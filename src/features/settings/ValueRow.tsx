import { useWindowDimensions } from 'react-native';

import { ListRow, type RowLabelProps } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

/** Below this window width, at 100% font size, a value beside the label breaks its words. */
const MIN_INLINE_WIDTH = 375;

interface ValueRowProps extends RowLabelProps {
  value: string;
  onPress: () => void;
}

/** Shows `value` at the end of the row, or below the label on a narrow screen or with large text. */
export function ValueRow({ value, hint, ...rowProps }: ValueRowProps) {
  const { joinDetails } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH ? (
    <ListRow {...rowProps} hint={joinDetails([value, hint])} />
  ) : (
    <ListRow {...rowProps} hint={hint} value={value} />
  );
}
