import { View } from 'react-native';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface GroupHeadingProps {
  title: string;
  action?: { label: string; accessibleName?: string; onPress: () => void };
}

/** The small heading above a group of rows. It is 44 high and provides the gap on both sides. */
export function GroupHeading({ title, action }: GroupHeadingProps) {
  return (
    <View className="min-h-11 flex-row items-end gap-3 px-1">
      <AppText role="heading" variant="overline" color="secondary" className="flex-1 pb-2 pt-4">
        {title}
      </AppText>
      {action && (
        <PressTarget
          aria-label={action.accessibleName ?? action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 shrink justify-end pb-2"
        >
          <AppText variant="footnote" weight="semibold" color="accent" align="end">
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}
