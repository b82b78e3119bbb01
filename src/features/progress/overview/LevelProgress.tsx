import { getLevelStatus } from '@/domain/rewards/experience';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { LabelledBar } from '../charts/LabelledBar';

export function LevelProgress({ xp }: { xp: number }) {
  const { t } = useLocalizer();
  const { level, nextLevelXp, fraction } = getLevelStatus(xp);
  return (
    <LabelledBar
      label={t('common.level', { level })}
      value={t('rewards.xpToLevel', { xp: nextLevelXp - xp, level: level + 1 })}
      fraction={fraction}
    />
  );
}
