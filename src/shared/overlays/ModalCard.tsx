import type { LucideIcon } from 'lucide-react-native';
import { MotiView } from 'moti';
import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { DURATION_MS } from '@/shared/theme/tokens';

import { useModalColorMode } from './useModalColorMode';

interface ModalCardProps extends PropsWithChildren {
  title: string;
  icon?: LucideIcon;
  onCancel: () => void;
}

/** The frame of dialogs and pickers. The backdrop and the Android back button cancel it. */
export function ModalCard({ title, icon, onCancel, children }: ModalCardProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ThemeScope
        surface={useModalColorMode()}
        className="flex-1 items-center justify-center bg-black/60 px-4 py-16"
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <MotiView
          from={{ opacity: 0, scale: 0.96 }}
          animate={{ opacity: 1, scale: 1 }}
          transition={{ type: 'timing', duration: DURATION_MS.fast }}
          style={{ width: '100%', maxWidth: 360, flexShrink: 1 }}
        >
          <View
            onAccessibilityEscape={onCancel}
            className="shrink overflow-hidden rounded-sheet border border-outline bg-card"
          >
            <ScrollView bounces={false} contentContainerClassName="gap-2 px-5 pb-3 pt-6">
              {icon && (
                <View className="mb-1 h-14 w-14 items-center justify-center self-center rounded-full bg-tint">
                  <ThemedIcon icon={icon} size={26} color="accent" />
                </View>
              )}
              <AppText role="heading" variant="subheading" align="center">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </View>
        </MotiView>
      </ThemeScope>
    </Modal>
  );
}
