import { useState } from 'react';
import { View } from 'react-native';

import { hexColorSchema } from '@/domain/schemas/fields';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ColorSwatch } from '@/shared/components/ColorSwatch';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { TextField } from '@/shared/components/TextField';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { goBack } from '@/shared/navigation/goBack';
import { useActions, useSetting } from '@/shared/store/RuntimeContext';

import { AccentPreview } from './AccentPreview';

const SUGGESTED_COLORS = [
  { name: 'red', color: '#DC2626' },
  { name: 'orange', color: '#EA580C' },
  { name: 'gold', color: '#B7860B' },
  { name: 'green', color: '#16A34A' },
  { name: 'mint', color: '#0D9B7B' },
  { name: 'sky', color: '#0284C7' },
  { name: 'indigo', color: '#4F46E5' },
  { name: 'purple', color: '#9333EA' },
  { name: 'magenta', color: '#C026D3' },
  { name: 'plum', color: '#8E4A73' },
  { name: 'brown', color: '#8B5E3C' },
  { name: 'slate', color: '#64748B' },
] as const;

const INITIAL_COLOR = '#0284C7';

/** Parses six hex digits, with or without `#`, as `#RRGGBB`. Returns null for other text. */
function parseHexCode(text: string): string | null {
  const hexColor = `#${text.trim().replace(/^#/, '').toUpperCase()}`;
  return hexColorSchema.safeParse(hexColor).data ?? null;
}

export function CustomAccentScreen() {
  const { t } = useLocalizer();
  const { updateSettings } = useActions();
  const playHaptic = useHaptics();
  const savedColor = useSetting('customAccent') ?? INITIAL_COLOR;
  // The field omits `#`, which a right-to-left layout would move to the other end.
  const [hexCode, setHexCode] = useState(savedColor.slice(1));
  const [lastValidColor, setLastValidColor] = useState(savedColor);
  const [hasError, setHasError] = useState(false);
  const disableDiscardGuard = useDiscardGuard(parseHexCode(hexCode) !== savedColor);

  function changeHexCode(text: string): void {
    setHexCode(text);
    setLastValidColor(parseHexCode(text) ?? lastValidColor);
    setHasError(false);
  }

  function saveAccent(): void {
    const customAccent = parseHexCode(hexCode);
    if (!customAccent) {
      setHasError(true);
      playHaptic('error');
      return;
    }
    if (!updateSettings({ theme: 'custom', customAccent })) return;
    playHaptic('confirmation');
    disableDiscardGuard();
    goBack();
  }

  return (
    <StackScreen
      title={t('upgrade.customAccent')}
      footer={<Button label={t('upgrade.applyAccent')} onPress={saveAccent} />}
    >
      <View className="mt-1 flex-row gap-3">
        <AccentPreview customAccent={lastValidColor} colorMode="light" />
        <AccentPreview customAccent={lastValidColor} colorMode="dark" />
      </View>
      <AppText variant="footnote" color="secondary" className="mt-2 px-1">
        {t('upgrade.customAccentHint')}
      </AppText>
      <TextField
        label={t('upgrade.hexCode')}
        value={hexCode}
        error={hasError ? t('upgrade.hexCodeError') : undefined}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={changeHexCode}
      />
      <GroupHeading title={t('upgrade.suggestedColors')} />
      <Card
        role="radiogroup"
        aria-label={t('upgrade.suggestedColors')}
        className="flex-row flex-wrap gap-y-1 px-1 py-3"
      >
        {SUGGESTED_COLORS.map(({ name, color }) => (
          <ColorSwatch
            key={name}
            label={t(`upgrade.color_${name}`)}
            color={color}
            isSelected={color === lastValidColor}
            onPress={() => {
              playHaptic('selection');
              changeHexCode(color.slice(1));
            }}
          />
        ))}
      </Card>
    </StackScreen>
  );
}
