import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/shared/theme/tokens';

/** The centred column of a screen, with its gutters. */
export const CONTENT_COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_GUTTER,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
};

/** The measured height of the floating bars, including the safe area below them. */
export const BottomBarsHeightContext = createContext(0);

/** Returns the `contentContainerStyle` of a tab's list, which scrolls clear of the floating bars. */
export function useTabContentStyle(extraBottomPadding = 0): ViewStyle {
  const paddingBottom = useContext(BottomBarsHeightContext) + 16 + extraBottomPadding;
  return { ...CONTENT_COLUMN_STYLE, flexGrow: 1, paddingBottom };
}
