import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Project } from '@/domain/schemas/project';
import { ScrollRow } from '@/features/tasks/ScrollRow';
import { AppText } from '@/shared/components/AppText';
import { CARD_CLASSES } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { PressTarget } from '@/shared/components/PressTarget';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/shared/theme/tokens';

import { useProjectCompletion } from './useProjectCompletion';

const CARD_GAP = 12;
const MIN_CARD_WIDTH = 156;
/** With more than two projects, part of the third card shows that the row scrolls. */
const MAX_VISIBLE_CARD_COUNT = 2.15;

function ProjectTile({ project, width }: { project: Project; width: number }) {
  const { joinDetails } = useLocalizer();
  const { id, name, color, plannedSessions } = project;
  const { fraction, percentText, sessionsText } = useProjectCompletion(id, plannedSessions);
  return (
    <PressTarget
      aria-label={name}
      accessibilityHint={joinDetails([percentText, sessionsText])}
      onPress={() => router.navigate(routes.editProject(id))}
      className={clsx(CARD_CLASSES, 'justify-between gap-2 p-4')}
      style={{ width }}
    >
      <View>
        <View className="flex-row gap-2">
          <AppText variant="label" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="label">{percentText}</AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {sessionsText}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </PressTarget>
  );
}

/** The projects section of the Tasks tab. */
export const ProjectCards = memo(function ProjectCards() {
  const { t } = useLocalizer();
  const projects = useAppState(({ data }) => data.projects);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(windowWidth - 2 * SCREEN_GUTTER, MAX_CONTENT_WIDTH);
  const visibleCardCount = Math.min(projects.length, MAX_VISIBLE_CARD_COUNT);
  const fittedWidth = (rowWidth + CARD_GAP) / visibleCardCount - CARD_GAP;
  const cardWidth = Math.min(Math.max(fittedWidth, MIN_CARD_WIDTH * fontScale), rowWidth);

  return (
    <>
      <GroupHeading
        title={t('projects.heading')}
        action={{
          label: t('projects.newProject'),
          onPress: () => router.navigate(routes.newProject),
        }}
      />
      {projects.length === 0 ? (
        <View className={clsx(CARD_CLASSES, 'px-4 py-3')}>
          <AppText variant="footnote" color="secondary">
            {t('projects.emptyHint')}
          </AppText>
        </View>
      ) : (
        <ScrollRow gap={CARD_GAP}>
          {projects.map((project) => (
            <ProjectTile key={project.id} project={project} width={cardWidth} />
          ))}
        </ScrollRow>
      )}
    </>
  );
});
