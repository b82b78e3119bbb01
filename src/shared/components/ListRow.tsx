import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressTarget } from './PressTarget';
import { ThemedIcon } from './ThemedIcon';

export const LIST_ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-4 py-3';

export interface RowLabelProps {
  icon?: LucideIcon;
  label: string;
  hint?: string;
  isDestructive?: boolean;
}

/** The icon, label and hint of a row. */
export function RowLabel({ icon, label, hint, isDestructive = false }: RowLabelProps) {
  return (
    <>
      {icon && <IconTile icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1">
        <AppText variant="label" color={isDestructive ? 'danger' : 'primary'}>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  /** Shown at the end of the row, or below the label where the row is too narrow for both. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `RowGroup`. With `onPress` it is a button named `label`. */
export function ListRow({ value, trailing, onPress, ...labelProps }: ListRowProps) {
  const { joinDetails } = useLocalizer();
  const isNarrow = useIsNarrow();
  const content = (
    <>
      <RowLabel {...labelProps} hint={joinDetails([isNarrow && value, labelProps.hint])} />
      {value && !isNarrow ? (
        <AppText variant="footnote" color="secondary" align="end" className="max-w-[40%]">
          {value}
        </AppText>
      ) : null}
      {trailing ??
        (onPress && <ThemedIcon icon={ChevronRight} size={18} color="secondary" isDirectional />)}
    </>
  );
  if (!onPress) return <View className={LIST_ROW_CLASSES}>{content}</View>;
  return (
    <PressTarget
      aria-label={labelProps.label}
      accessibilityValue={value ? { text: value } : undefined}
      accessibilityHint={labelProps.hint}
      feedback="dim"
      onPress={onPress}
      className={LIST_ROW_CLASSES}
    >
      {content}
    </PressTarget>
  );
}
