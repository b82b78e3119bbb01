import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';

import { useTabContentStyle } from './tabLayout';

interface TabTitleProps {
  title: string;
  /** A line above the title. */
  caption?: string;
  trailing?: ReactNode;
}

export function TabTitle({ title, caption, trailing }: TabTitleProps) {
  const variant = useIsNarrow() ? 'heading' : 'title';
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 py-3">
      <View className="flex-1">
        {caption ? (
          <AppText variant="footnote" color="secondary">
            {caption}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={variant}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

/** The background and top inset of a tab that has its own list. See `useTabContentStyle`. */
export function TabFrame({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
    </View>
  );
}

/** A tab with a title and scrolling content. */
export function TabScreen({ children, ...titleProps }: PropsWithChildren<TabTitleProps>) {
  return (
    <TabFrame>
      <ScrollView contentContainerStyle={useTabContentStyle()} keyboardShouldPersistTaps="handled">
        <TabTitle {...titleProps} />
        {children}
      </ScrollView>
    </TabFrame>
  );
}
