import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { COMPLETION_XP, getLevelStatus, SUBTASK_XP } from '@/domain/rewards/experience';
import { Card, RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

import { LevelProgress } from './LevelProgress';
import { ScoreTile } from './ScoreTile';

const XP_SOURCES = [
  { icon: Timer, labelKey: 'progress.xpMinute', xp: 1 },
  { icon: CircleCheck, labelKey: 'progress.xpCompletion', xp: COMPLETION_XP },
  { icon: ListChecks, labelKey: 'progress.xpSubtask', xp: SUBTASK_XP },
] as const;

export function LevelTile() {
  const { t } = useLocalizer();
  const xp = useAppState(({ data }) => data.progress.xp);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { level, fraction } = getLevelStatus(xp);
  return (
    <>
      <ScoreTile
        label={t('progress.level')}
        score={level}
        detail={t('common.xp', { xp })}
        fraction={fraction}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('common.xp', { xp })} onClose={() => setIsSheetOpen(false)}>
          <Card className="mt-3 p-4">
            <LevelProgress xp={xp} />
          </Card>
          <GroupHeading title={t('progress.levelSources')} />
          <RowGroup>
            {XP_SOURCES.map((source) => (
              <ListRow
                key={source.labelKey}
                icon={source.icon}
                label={t(source.labelKey)}
                value={t('common.xp', { xp: source.xp })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
