import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Goal } from '@/domain/rewards/counters';
import { IconTile } from '@/shared/components/IconTile';
import { LIST_ROW_CLASSES } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { formatGoalProgress } from './goalText';
import { LabelledBar } from '../charts/LabelledBar';

interface GoalRowProps {
  icon: LucideIcon;
  title: string;
  caption: string;
  goal: Goal;
  count: number;
  onPress?: () => void;
}

export function GoalRow({ icon, title, caption, goal, count, onPress }: GoalRowProps) {
  const localizer = useLocalizer();
  const palette = usePalette();
  const color = count >= goal.target ? 'success' : 'accent';
  const value = formatGoalProgress(localizer, goal, count);
  const rowProps = {
    'aria-label': localizer.joinDetails([caption, title, value]),
    className: LIST_ROW_CLASSES,
  };
  const content = (
    <>
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        <LabelledBar
          label={title}
          value={value}
          caption={caption}
          fraction={count / goal.target}
          color={palette[color]}
        />
      </View>
    </>
  );
  return onPress ? (
    <PressTarget {...rowProps} feedback="dim" onPress={onPress}>
      {content}
    </PressTarget>
  ) : (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  );
}
