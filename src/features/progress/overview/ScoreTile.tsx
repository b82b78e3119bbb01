import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { CARD_CLASSES } from '@/shared/components/Card';
import { PressTarget } from '@/shared/components/PressTarget';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

/** Two tiles share a line from this width at the default font size. */
const MIN_TILE_WIDTH = 132;

interface ScoreTileProps {
  label: string;
  score: number;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  onPress: () => void;
}

export function ScoreTile({ label, score, detail, fraction, color, onPress }: ScoreTileProps) {
  const { t, formatNumber, joinDetails } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  return (
    <PressTarget
      aria-label={joinDetails([t('progress.labelledValue', { label, value: score }), detail])}
      onPress={onPress}
      className={`${CARD_CLASSES} grow flex-row flex-wrap items-center gap-2 p-3`}
      style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
    >
      <ProgressRing size={54} strokeWidth={6} fraction={fraction} color={color}>
        <AppText variant="headline" weight="bold" maxFontSizeMultiplier={1.2} isTabular>
          {formatNumber(score)}
        </AppText>
      </ProgressRing>
      <View className="grow basis-20">
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </View>
    </PressTarget>
  );
}
