import { listBadgeStatuses, type BadgeStatus } from '@/domain/rewards/badges';
import { useAppState } from '@/shared/store/RuntimeContext';

export function useBadges(): BadgeStatus[] {
  const progress = useAppState(({ data }) => data.progress);
  const today = useAppState((state) => state.today);
  return listBadgeStatuses(progress, today);
}
