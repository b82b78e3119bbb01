import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Pipette from 'lucide-react-native/icons/pipette';
import { View } from 'react-native';

import { canUseTheme } from '@/domain/freeLimits';
import { AppText } from '@/shared/components/AppText';
import { ColorSwatch } from '@/shared/components/ColorSwatch';
import { RowLabel } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useActions, useAppState, useSetting } from '@/shared/store/RuntimeContext';
import { PRESET_THEME_IDS, PRESET_THEMES, resolveThemeId } from '@/shared/theme/accentThemes';
import { useColorMode } from '@/shared/theme/ThemeScope';

function CustomAccentRow({ isSelected }: { isSelected: boolean }) {
  const { t } = useLocalizer();
  const { setReachedLimit } = useActions();
  const isLocked = !canUseTheme({ isPro: useSetting('isPro') }, 'custom');
  const name = t('upgrade.customAccent');
  const status = isSelected ? t('upgrade.customAccentInUse') : undefined;
  return (
    <PressTarget
      aria-label={isLocked ? t('upgrade.needsPro', { name }) : name}
      accessibilityHint={status}
      feedback="dim"
      onPress={() => (isLocked ? setReachedLimit('themes') : router.navigate(routes.customAccent))}
      className="mt-2 min-h-11 flex-row items-center gap-3"
    >
      <RowLabel icon={Pipette} label={name} />
      {status && (
        <AppText variant="footnote" weight="semibold" color="accent">
          {status}
        </AppText>
      )}
      <ThemedIcon icon={isLocked ? Lock : ChevronRight} size={18} color="secondary" isDirectional />
    </PressTarget>
  );
}

/** The theme choice in Settings. The store refuses a locked theme, which shows the prompt. */
export function ThemeSwatches() {
  const { t } = useLocalizer();
  const { updateSettings } = useActions();
  const playHaptic = useHaptics();
  const colorMode = useColorMode();
  const isPro = useSetting('isPro');
  const activeThemeId = useAppState((state) => resolveThemeId(state.data.settings));
  return (
    <View>
      {/* The negative margin keeps each swatch 44 wide on a 320 wide screen. */}
      <View role="radiogroup" aria-label={t('upgrade.theme')} className="-mx-3 flex-row flex-wrap">
        {PRESET_THEME_IDS.map((themeId) => {
          const name = t(`upgrade.theme_${themeId}`);
          const isLocked = !canUseTheme({ isPro }, themeId);
          return (
            <ColorSwatch
              key={themeId}
              label={isLocked ? t('upgrade.needsPro', { name }) : name}
              color={PRESET_THEMES[themeId][colorMode].fill}
              isSelected={themeId === activeThemeId}
              isLocked={isLocked}
              onPress={() => {
                if (updateSettings({ theme: themeId })) playHaptic('selection');
              }}
            />
          );
        })}
      </View>
      <CustomAccentRow isSelected={activeThemeId === 'custom'} />
    </View>
  );
}
