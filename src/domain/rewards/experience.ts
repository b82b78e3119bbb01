import type { Session } from '../schemas/session';
import { toWholeMinutes } from '../time';

export const COMPLETION_XP = 10;
export const SUBTASK_XP = 2;

export function calculateSessionXp(session: Session, rewardedSubtaskCount: number): number {
  const completionXp = session.state === 'completed' ? COMPLETION_XP : 0;
  return toWholeMinutes(session.actualFocusSec) + completionXp + rewardedSubtaskCount * SUBTASK_XP;
}

/** Returns the cumulative XP that `level` needs. */
function getLevelThreshold(level: number): number {
  return (100 * level * (level + 1)) / 2;
}

export interface LevelStatus {
  level: number;
  /** The cumulative XP of the next level. */
  nextLevelXp: number;
  /** Progress from this level to the next, from 0 to 1. */
  fraction: number;
}

export function getLevelStatus(xp: number): LevelStatus {
  // The positive root of `getLevelThreshold(level) = xp`.
  const level = Math.floor((Math.sqrt(1 + (8 * xp) / 100) - 1) / 2);
  const levelXp = getLevelThreshold(level);
  const nextLevelXp = getLevelThreshold(level + 1);
  return { level, nextLevelXp, fraction: (xp - levelXp) / (nextLevelXp - levelXp) };
}
