import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Energy } from '@/domain/schemas/fields';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';

/** An energy level as a coloured dot and its name, followed by optional secondary text. */
export function EnergyLabel({ energy, details }: { energy: Energy; details?: string }) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  return (
    <View className={clsx('flex-row items-center gap-x-1', isNarrow && 'flex-wrap')}>
      <View
        testID="energy-dot"
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: palette[energy] }}
      />
      <AppText
        variant="caption"
        weight="semibold"
        color={energy}
        className={details ? 'me-1' : undefined}
      >
        {t(`common.energy_${energy}`)}
      </AppText>
      {details ? (
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={isNarrow ? 2 : 1}
          className="shrink"
        >
          {details}
        </AppText>
      ) : null}
    </View>
  );
}
