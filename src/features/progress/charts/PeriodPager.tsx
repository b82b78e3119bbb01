import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions } from '@/shared/store/RuntimeContext';

import type { PeriodPaging } from './usePeriodPaging';

interface PeriodPagerProps {
  title: string;
  period: 'week' | 'month' | 'year';
  paging: PeriodPaging;
  /** If true, paging past the last page requests the upgrade prompt. */
  hasLockedHistory?: boolean;
}

/** The title of a period, with buttons to the previous and the next one. */
export function PeriodPager({ title, period, paging, hasLockedHistory = false }: PeriodPagerProps) {
  const { t } = useLocalizer();
  const { setReachedLimit } = useActions();
  const { pageIndex, isLastPage, setPageIndex } = paging;
  const isLocked = isLastPage && hasLockedHistory;
  return (
    <View className="z-10 -my-3 -me-3 flex-row items-center">
      <AppText
        role="heading"
        variant="footnote"
        weight="medium"
        color="secondary"
        className="flex-1"
      >
        {title}
      </AppText>
      <IconButton
        icon={isLocked ? Lock : ChevronLeft}
        size={isLocked ? 16 : 20}
        label={t(`progress.previous_${period}`)}
        background="none"
        isDirectional
        disabled={isLastPage && !isLocked}
        onPress={() => (isLocked ? setReachedLimit('history') : setPageIndex(pageIndex + 1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t(`progress.next_${period}`)}
        background="none"
        isDirectional
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
    </View>
  );
}
