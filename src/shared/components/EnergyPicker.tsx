import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import { ENERGY_LEVELS, type Energy } from '@/domain/schemas/fields';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { ThemedIcon } from './ThemedIcon';

const ENERGY_ICONS = { low: BatteryLow, medium: BatteryMedium, high: Zap };

interface EnergyPickerProps {
  /** The accessible name of the group. */
  label: string;
  value: Energy;
  onChange: (energy: Energy) => void;
}

export function EnergyPicker({ label, value, onChange }: EnergyPickerProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const playHaptic = useHaptics();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-3">
      {ENERGY_LEVELS.map((energy) => (
        <PressTarget
          key={energy}
          role="radio"
          aria-label={t(`common.energy_${energy}`)}
          aria-checked={energy === value}
          onPress={() => {
            playHaptic('selection');
            onChange(energy);
          }}
          className="min-h-20 flex-1 items-center justify-center gap-1 rounded-card border-2 bg-card py-3"
          style={{ borderColor: energy === value ? palette[energy] : palette.card }}
        >
          <ThemedIcon icon={ENERGY_ICONS[energy]} size={22} color={energy} />
          <AppText
            variant="label"
            color={energy}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.5}
          >
            {t(`common.energy_${energy}`)}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
}
