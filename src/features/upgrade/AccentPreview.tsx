import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import type { ColorMode } from '@/shared/theme/accentThemes';
import { createPalette } from '@/shared/theme/palette';

const BAR_HEIGHTS = [18, 30, 44, 24, 36];
const SELECTED_BAR_INDEX = 2;

interface AccentPreviewProps {
  customAccent: string;
  colorMode: ColorMode;
}

/** A miniature screen in the shades of `customAccent`, before the colour is saved. */
export function AccentPreview({ customAccent, colorMode }: AccentPreviewProps) {
  const { t } = useLocalizer();
  const { card, track, accent, tint, fill } = useMemo(
    () => createPalette({ theme: 'custom', customAccent, isPro: true }, colorMode),
    [customAccent, colorMode],
  );
  return (
    <View
      aria-hidden
      className="flex-1 gap-3 rounded-card border p-3"
      style={{ backgroundColor: card, borderColor: track }}
    >
      <View className="flex-row items-center justify-between gap-1">
        <View className="shrink rounded-full px-3 py-1" style={{ backgroundColor: tint }}>
          <AppText variant="caption" weight="semibold" style={{ color: accent }}>
            {t(`upgrade.preview_${colorMode}`)}
          </AppText>
        </View>
        <View
          className="h-8 w-8 items-center justify-center rounded-full"
          style={{ backgroundColor: fill }}
        >
          <ThemedIcon icon={Play} size={12} color="white" isFilled />
        </View>
      </View>
      <View className="flex-row items-end gap-1.5">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            className="flex-1 rounded-chip"
            style={{
              height,
              backgroundColor: accent,
              opacity: index === SELECTED_BAR_INDEX ? 1 : 0.3,
            }}
          />
        ))}
      </View>
    </View>
  );
}
