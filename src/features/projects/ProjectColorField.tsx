import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Project } from '@/domain/schemas/project';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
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
      <View role="radiogroup" aria-label={t('projects.color')} className="flex-row justify-between">
        {PROJECT_COLORS.map(({ name, color }) => (
          <PressTarget
            key={name}
            role="radio"
            aria-label={t(`projects.color_${name}`)}
            aria-checked={color === value}
            onPress={() => {
              playHaptic('selection');
              onChange(color);
            }}
            className="h-11 w-11 rounded-full border-2 p-0.5"
            style={{ borderColor: color === value ? color : 'transparent' }}
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {color === value && <ThemedIcon icon={Check} size={18} color="white" />}
            </View>
          </PressTarget>
        ))}
      </View>
    </>
  );
}
