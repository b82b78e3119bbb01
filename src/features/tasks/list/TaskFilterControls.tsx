import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { ENERGY_LEVELS } from '@/domain/schemas/fields';
import type { TaskStatus } from '@/domain/schemas/task';
import { listTasksByStatus, type TaskListFilter } from '@/domain/tasks/taskFilter';
import { Chip } from '@/shared/components/Chip';
import { SegmentPicker } from '@/shared/components/SegmentPicker';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { InlineInput } from '../forms/InlineInput';
import { ScrollRow } from '../ScrollRow';

interface TaskFilterControlsProps {
  filter: TaskListFilter;
  isSearchOpen: boolean;
  onChange: (changes: Partial<TaskListFilter>) => void;
}

/** The search field, and the status and energy filters. Archived appears once it has a task. */
export function TaskFilterControls({ filter, isSearchOpen, onChange }: TaskFilterControlsProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const hasArchivedTasks = useAppState(
    ({ data }) => listTasksByStatus(data.taskBuckets, 'archived').length > 0,
  );
  const statuses: TaskStatus[] =
    hasArchivedTasks || filter.status === 'archived'
      ? ['open', 'done', 'archived']
      : ['open', 'done'];

  return (
    <View className="gap-2">
      {isSearchOpen && (
        <View className="mb-1 flex-row items-center gap-2 rounded-control border border-accent bg-card px-3">
          <ThemedIcon icon={Search} size={18} color="secondary" />
          <InlineInput
            role="searchbox"
            aria-label={t('tasks.searchTasks')}
            placeholder={t('tasks.searchTasks')}
            value={filter.query}
            onChangeText={(query) => onChange({ query })}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
          />
        </View>
      )}
      <SegmentPicker
        label={t('tasks.statusFilter')}
        options={statuses.map((status) => ({ value: status, label: t(`tasks.filter_${status}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <View role="radiogroup" aria-label={t('tasks.energy')}>
        <ScrollRow gap={6}>
          <Chip
            label={t('tasks.allEnergies')}
            isSelected={filter.energy === null}
            onPress={() => onChange({ energy: null })}
          />
          {ENERGY_LEVELS.map((energy) => (
            <Chip
              key={energy}
              label={t(`common.energy_${energy}`)}
              dotColor={palette[energy]}
              isSelected={filter.energy === energy}
              onPress={() => onChange({ energy })}
            />
          ))}
        </ScrollRow>
      </View>
    </View>
  );
}
