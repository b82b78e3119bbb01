import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { goBack } from '@/shared/navigation/goBack';
import { useToastClearance } from '@/shared/overlays/useToastClearance';

import { CONTENT_COLUMN_STYLE } from './tabLayout';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, labelKey: 'common.back' },
  close: { icon: X, labelKey: 'common.close' },
  minimize: { icon: ChevronDown, labelKey: 'common.close' },
} as const;

export const STACK_CONTENT_STYLE: ViewStyle = {
  ...CONTENT_COLUMN_STYLE,
  flexGrow: 1,
  paddingBottom: 16,
};

interface StackHeaderProps {
  title?: string;
  exit?: keyof typeof EXIT_BUTTONS;
  /** Defaults to `goBack`. */
  onExit?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({ title, exit = 'back', onExit = goBack, trailing }: StackHeaderProps) {
  const { t } = useLocalizer();
  const { icon, labelKey } = EXIT_BUTTONS[exit];
  return (
    <View className="flex-row items-center gap-2 py-3" style={CONTENT_COLUMN_STYLE}>
      <IconButton icon={icon} label={t(labelKey)} onPress={onExit} isDirectional />
      <View className="flex-1">
        {title ? (
          <AppText role="heading" variant="headline" align="center" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}

/** The area below the scrolling content that holds the main action. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const [height, setHeight] = useState(0);
  useToastClearance(height + useSafeAreaInsets().bottom);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="gap-2 pb-4 pt-2"
      style={CONTENT_COLUMN_STYLE}
    >
      {children}
    </View>
  );
}

interface StackFrameProps extends PropsWithChildren<StackHeaderProps> {
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
}

/** A screen above the tabs that has its own list. See `STACK_CONTENT_STYLE`. */
export function StackFrame({ footer, children, ...headerProps }: StackFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <StackHeader {...headerProps} />
        {children}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen above the tabs, with a header, scrolling content and an optional footer. */
export function StackScreen({ children, ...frameProps }: StackFrameProps) {
  return (
    <StackFrame {...frameProps}>
      <ScrollView contentContainerStyle={STACK_CONTENT_STYLE} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </StackFrame>
  );
}
