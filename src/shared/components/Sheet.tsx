import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useModalColorMode } from '@/shared/overlays/useModalColorMode';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { MAX_CONTENT_WIDTH } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SHEET_COLORS = {
  light: { background: '#F4F4F5', handle: '#C4C4CC' },
  dark: { background: '#141418', handle: '#45454F' },
};

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={useLocalizer().t('common.close')}
      accessibilityHint=""
    />
  );
}

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. Also called when another screen opens on top. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted, and as high as its scrollable content.
 * Its children render in a portal at the root, outside the screen's own React contexts.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const { t } = useLocalizer();
  const { registerSheet } = useOverlays();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const surface = useModalColorMode();
  const isScreenFocused = useIsFocused();
  const sheetRef = useRef<BottomSheetModal>(null);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    sheetRef.current?.present();
    return registerSheet();
  }, [registerSheet]);

  useEffect(() => {
    if (!isScreenFocused) requestClose();
  }, [isScreenFocused]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The library also reports the dismissal that follows an unmount.
      onDismiss={() => sheetRef.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={{
          backgroundColor: SHEET_COLORS[surface].background,
          borderTopLeftRadius: 28,
          borderTopRightRadius: 28,
        }}
      >
        <ThemeScope
          surface={surface}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="px-5 pt-2"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <View
            className="mb-2 h-1 w-9 self-center rounded-full"
            style={{ backgroundColor: SHEET_COLORS[surface].handle }}
          />
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText role="heading" variant="subheading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="footnote" color="secondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
