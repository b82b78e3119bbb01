import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import type { Task } from '@/domain/schemas/task';
import { findProject } from '@/domain/tasks/projects';
import { AppText } from '@/shared/components/AppText';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { LIST_ROW_CLASSES } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

interface TaskOptionProps {
  task: Task;
  /** The accessible name. Defaults to the title. */
  label?: string;
  onPress: () => void;
}

export function TaskOption({ task, label = task.title, onPress }: TaskOptionProps) {
  const { t, formatMinutes, joinDetails } = useLocalizer();
  const projectName = useAppState(({ data }) => findProject(data.projects, task.projectId)?.name);
  const details = joinDetails([formatMinutes(task.estimateMin), projectName]);
  return (
    <PressTarget
      aria-label={label}
      accessibilityHint={joinDetails([t(`common.energy_${task.energy}`), details])}
      feedback="dim"
      onPress={onPress}
      className={LIST_ROW_CLASSES}
    >
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {task.title}
        </AppText>
        <EnergyLabel energy={task.energy} details={details} />
      </View>
      <ThemedIcon icon={ChevronRight} size={18} color="secondary" isDirectional />
    </PressTarget>
  );
}
