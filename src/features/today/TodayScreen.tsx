import { useState } from 'react';
import { SectionList } from 'react-native';

import { PlannedSessionRow } from '@/features/focus/PlannedSessionRow';
import { TaskListRow } from '@/features/tasks/TaskListRow';
import { AdBanner } from '@/features/upgrade/AdBanner';
import { CardSegment } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useTabContentStyle } from '@/shared/layouts/tabLayout';
import { TabFrame } from '@/shared/layouts/TabScreen';

import { TodayHeader, useIsNewUser } from './TodayHeader';
import { useTodaySections, type TodaySection } from './useTodaySections';

const COLLAPSED_ROW_COUNT = 4;

export function TodayScreen() {
  const { t } = useLocalizer();
  const { nextTask, sections } = useTodaySections();
  const isNewUser = useIsNewUser();
  const [expandedKeys, setExpandedKeys] = useState<Record<string, boolean>>({});

  function getToggleAction({ key, items }: TodaySection) {
    if (items.length <= COLLAPSED_ROW_COUNT) return undefined;
    return {
      label: expandedKeys[key] ? t('today.showFewer') : t('today.showAll', { total: items.length }),
      onPress: () => setExpandedKeys({ ...expandedKeys, [key]: !expandedKeys[key] }),
    };
  }

  return (
    <TabFrame>
      <SectionList<TodaySection['items'][number], TodaySection>
        sections={sections.map((section) => ({
          ...section,
          data: section.items.slice(0, expandedKeys[section.key] ? undefined : COLLAPSED_ROW_COUNT),
        }))}
        keyExtractor={(item) => item.id}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={useTabContentStyle()}
        ListHeaderComponent={<TodayHeader nextTask={nextTask} />}
        ListHeaderComponentStyle={nextTask ? undefined : { flexGrow: 1 }}
        ListFooterComponent={isNewUser ? null : <AdBanner />}
        renderSectionHeader={({ section }) => (
          <GroupHeading
            title={t(`today.section_${section.key}`)}
            action={getToggleAction(section)}
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            {'scheduledFor' in item ? (
              <PlannedSessionRow plannedSession={item} />
            ) : (
              <TaskListRow task={item} />
            )}
          </CardSegment>
        )}
      />
    </TabFrame>
  );
}
