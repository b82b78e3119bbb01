import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { parseWholeNumber } from '@/domain/numbers';
import type { Energy } from '@/domain/schemas/fields';
import { findProject } from '@/domain/tasks/projects';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { EnergyPicker } from '@/shared/components/EnergyPicker';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { SegmentPicker } from '@/shared/components/SegmentPicker';
import { NumberField, type TextFieldProps } from '@/shared/components/TextField';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { ScrollRow } from '../ScrollRow';

const COMMON_ESTIMATES_MIN = [10, 25, 50, 90];
const DIFFICULTIES = [1, 2, 3, 4, 5];

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

type EstimateFieldProps = Pick<TextFieldProps, 'error' | 'ref'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function EstimateField(inputProps: EstimateFieldProps) {
  const { t, formatMinutes, localizeDigits } = useLocalizer();
  const { value, onChangeText } = inputProps;
  return (
    <>
      <NumberField label={t('tasks.estimate')} suffix={t('common.minutesUnit')} {...inputProps} />
      <View role="radiogroup" aria-label={t('tasks.commonLengths')} className="mt-1">
        <ScrollRow gap={6}>
          {COMMON_ESTIMATES_MIN.map((minutes) => (
            <Chip
              key={minutes}
              label={formatMinutes(minutes)}
              isSelected={parseWholeNumber(value) === minutes}
              onPress={() => onChangeText(localizeDigits(String(minutes)))}
            />
          ))}
        </ScrollRow>
      </View>
    </>
  );
}

export const EnergyField = memo(function EnergyField(props: FieldProps<Energy>) {
  const label = useLocalizer().t('tasks.energy');
  return (
    <>
      <GroupHeading title={label} />
      <EnergyPicker label={label} {...props} />
    </>
  );
});

export const DifficultyField = memo(function DifficultyField({
  value,
  onChange,
}: FieldProps<number>) {
  const { t, formatNumber } = useLocalizer();
  return (
    <>
      <GroupHeading title={t('tasks.difficulty')} />
      <SegmentPicker
        label={t('tasks.difficulty')}
        options={DIFFICULTIES.map((level) => ({ value: level, label: formatNumber(level) }))}
        value={value}
        onChange={onChange}
      />
      <View className="mt-1 flex-row justify-between px-1">
        <AppText variant="caption" color="secondary">
          {t('tasks.easiest')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('tasks.hardest')}
        </AppText>
      </View>
    </>
  );
});

export const ProjectField = memo(function ProjectField({
  value,
  onChange,
}: FieldProps<string | null>) {
  const { t } = useLocalizer();
  const projects = useAppState(({ data }) => data.projects);
  return (
    <>
      <GroupHeading
        title={t('projects.project')}
        action={{
          label: t('projects.newProject'),
          onPress: () => router.navigate(routes.newProject),
        }}
      />
      <View
        role="radiogroup"
        aria-label={t('projects.project')}
        className="flex-row flex-wrap gap-x-1.5"
      >
        <Chip
          label={t('projects.noProject')}
          isSelected={!findProject(projects, value)}
          onPress={() => onChange(null)}
        />
        {projects.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={color}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </>
  );
});
