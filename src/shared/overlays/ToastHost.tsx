import { MotiView } from 'moti';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { DURATION_MS, SHADOWS } from '@/shared/theme/tokens';

import { useOverlays } from './OverlayContext';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 6000;

export function ToastHost() {
  const { store, hideToast } = useOverlays();
  const toast = useStore(store, (state) => state.toast);
  const toastOffset = useStore(store, (state) => state.toastOffset);
  const { t } = useLocalizer();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { id, message, icon, onUndo } = toast;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0"
      style={{ bottom: toastOffset + 8 }}
    >
      <MotiView
        key={id}
        from={{ opacity: 0, translateY: 12 }}
        animate={{ opacity: 1, translateY: 0 }}
        transition={{ type: 'timing', duration: DURATION_MS.fast }}
        style={CONTENT_COLUMN_STYLE}
      >
        <ThemeScope surface="dark">
          <View
            role="status"
            className="min-h-[52px] flex-row items-center gap-3 rounded-card bg-track ps-4"
            style={SHADOWS.floating}
          >
            {icon && <ThemedIcon icon={icon} color="accent" />}
            <AppText variant="footnote" weight="medium" className="flex-1 py-3 pe-4">
              {message}
            </AppText>
            {onUndo && (
              <Button
                label={t('common.undo')}
                variant="link"
                onPress={() => {
                  hideToast();
                  onUndo();
                }}
              />
            )}
          </View>
        </ThemeScope>
      </MotiView>
    </View>
  );
}
