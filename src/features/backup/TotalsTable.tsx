import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import type { StoredTotals } from './useDataTotals';

const TOTAL_NAMES = ['tasks', 'projects', 'sessions', 'xp'] as const;
const ROW_CLASSES = 'min-h-11 flex-row items-center gap-2 px-4 py-2';

interface TotalsTableProps {
  /** The last column is emphasized. */
  columns: { title: string; totals: StoredTotals }[];
}

export function TotalsTable({ columns }: TotalsTableProps) {
  const { t, formatNumber, joinDetails } = useLocalizer();
  const formatTotal = (total: number | null) => (total === null ? '…' : formatNumber(total));
  return (
    <RowGroup>
      {columns.length > 1 && (
        <View aria-hidden className={ROW_CLASSES}>
          <View className="flex-1" />
          {columns.map(({ title }) => (
            <AppText
              key={title}
              variant="caption"
              weight="semibold"
              color="secondary"
              align="end"
              className="flex-1"
            >
              {title}
            </AppText>
          ))}
        </View>
      )}
      {TOTAL_NAMES.map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={joinDetails([
            t(`backup.total_${name}`),
            ...columns.map(({ title, totals }) => `${title} ${formatTotal(totals[name])}`),
          ])}
          className={ROW_CLASSES}
        >
          <AppText className="flex-1">{t(`backup.total_${name}`)}</AppText>
          {columns.map(({ title, totals }, index) => (
            <AppText
              key={title}
              variant={index === columns.length - 1 ? 'label' : 'body'}
              color={index === columns.length - 1 ? 'primary' : 'secondary'}
              align="end"
              isTabular
              className="flex-1"
            >
              {formatTotal(totals[name])}
            </AppText>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
