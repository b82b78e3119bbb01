import type { SessionResult } from '@/domain/schemas/timer';

export function ResultRewards(_props: { result: SessionResult }) {
  return null;
}
