import { View } from 'react-native';

import type { Energy } from '@/domain/schemas/fields';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';

/** An energy level as a coloured dot and its name, followed by optional secondary text. */
export function EnergyLabel({ energy, details }: { energy: Energy; details?: string }) {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-1">
      <View
        testID="energy-dot"
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: palette[energy] }}
      />
      <AppText variant="caption" weight="semibold" color={energy}>
        {t(`common.energy_${energy}`)}
      </AppText>
      {details ? (
        <AppText variant="caption" color="secondary" numberOfLines={1} className="ms-1 shrink">
          {details}
        </AppText>
      ) : null}
    </View>
  );
}
