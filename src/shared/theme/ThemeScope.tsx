import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import { useSetting } from '@/shared/store/RuntimeContext';

import type { ColorMode } from './accentThemes';
import { createPalette, type Palette, type Surface } from './palette';

const PaletteContext = createContext<Palette | null>(null);

/** Returns the colours of the enclosing scope, for props that take no class name. */
export function usePalette(): Palette {
  const palette = useContext(PaletteContext);
  if (!palette) throw new Error('usePalette was called outside ThemeScope');
  return palette;
}

/** Returns the user's choice of light or dark, with `system` resolved. */
export function useColorMode(): ColorMode {
  const preference = useSetting('dark');
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemMode : preference;
}

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]);
  return vars(Object.fromEntries(entries));
}

interface ThemeScopeProps extends ViewProps {
  /** Defaults to the user's colour mode. */
  surface?: Surface;
}

/** A view that defines the colour classes and `usePalette` for its descendants. */
export function ThemeScope({ surface, style, ...viewProps }: ThemeScopeProps) {
  const colorMode = useColorMode();
  const theme = useSetting('theme');
  const customAccent = useSetting('customAccent');
  const isPro = useSetting('isPro');
  const activeSurface = surface ?? colorMode;
  const palette = useMemo(
    () => createPalette({ theme, customAccent, isPro }, activeSurface),
    [theme, customAccent, isPro, activeSurface],
  );
  const colorVariables = useMemo(() => createColorVariables(palette), [palette]);

  return (
    <PaletteContext value={palette}>
      <View style={[colorVariables, style]} {...viewProps} />
    </PaletteContext>
  );
}
