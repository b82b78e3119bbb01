import Plus from 'lucide-react-native/icons/plus';
import { useContext } from 'react';
import { View } from 'react-native';

import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { BottomBarsHeightContext, CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import { SHADOWS } from '@/shared/theme/tokens';

/** The padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 64;

/** The + button, which floats above the tab bar. */
export function AddTaskButton({ onPress }: { onPress: () => void }) {
  const { t } = useLocalizer();
  const bottom = useContext(BottomBarsHeightContext) + 12;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={{ bottom }}>
      <View pointerEvents="box-none" className="items-end" style={CONTENT_COLUMN_STYLE}>
        <PressTarget
          aria-label={t('tasks.addTask')}
          onPress={onPress}
          className="h-14 w-14 items-center justify-center rounded-full bg-fill"
          style={SHADOWS.floating}
        >
          <ThemedIcon icon={Plus} size={26} color="white" />
        </PressTarget>
      </View>
    </View>
  );
}
