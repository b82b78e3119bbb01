import { View } from 'react-native';

import type { Project } from '@/domain/schemas/project';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ProgressRing } from '@/shared/components/ProgressRing';

import { useProjectCompletion } from './useProjectCompletion';

export function CompletionCard({ project }: { project: Project }) {
  const { id, name, color, plannedSessions } = project;
  const { fraction, percentText, sessionsText } = useProjectCompletion(id, plannedSessions);
  return (
    <Card className="flex-row items-center gap-4 p-4">
      <ProgressRing size={84} strokeWidth={8} fraction={fraction} color={color}>
        <AppText variant="headline" weight="bold" align="center" maxFontSizeMultiplier={1.3}>
          {percentText}
        </AppText>
      </ProgressRing>
      <View className="flex-1">
        <AppText variant="subheading" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {sessionsText}
        </AppText>
      </View>
    </Card>
  );
}
