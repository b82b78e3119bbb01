import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_GUTTER } from '@/shared/theme/tokens';

/** A row that scrolls sideways, through the screen gutters, if its children do not fit. */
export function ScrollRow({ gap, children }: PropsWithChildren<{ gap: number }>) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_GUTTER }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, gap }}
    >
      {children}
    </ScrollView>
  );
}
