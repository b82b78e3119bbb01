import { View } from 'react-native';

import type { Project } from '@/domain/schemas/project';
import { ColorSwatch } from '@/shared/components/ColorSwatch';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

const PROJECT_COLORS = [
  { name: 'violet', color: '#7C3AED' },
  { name: 'teal', color: '#0D9488' },
  { name: 'pink', color: '#DB2777' },
  { name: 'orange', color: '#EA580C' },
  { name: 'blue', color: '#2563EB' },
  { name: 'green', color: '#4D8F0F' },
] as const;

/** Returns the first colour that none of `projects` has, or the first colour if all are in use. */
export function selectUnusedColor(projects: Project[]): string {
  const usedColors = new Set(projects.map(({ color }) => color));
  return (PROJECT_COLORS.find(({ color }) => !usedColors.has(color)) ?? PROJECT_COLORS[0]).color;
}

interface ProjectColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function ProjectColorField({ value, onChange }: ProjectColorFieldProps) {
  const { t } = useLocalizer();
  const playHaptic = useHaptics();
  return (
    <>
      <GroupHeading title={t('projects.color')} />
      <View role="radiogroup" aria-label={t('projects.color')} className="flex-row">
        {PROJECT_COLORS.map(({ name, color }) => (
          <ColorSwatch
            key={name}
            label={t(`projects.color_${name}`)}
            color={color}
            isSelected={color === value}
            onPress={() => {
              playHaptic('selection');
              onChange(color);
            }}
          />
        ))}
      </View>
    </>
  );
}
