import { DRILLS } from '@/content/drills';
import { MEDALS } from '@/content/medals';
import type { History } from '@/domain/history';
import { findNewMedals } from '@/domain/medals';
import type { Timestamp } from '@/domain/timestamp';

/** Returns `history` with an award for each medal whose rule has newly been met. */
export function awardMedals(
  history: History,
  earnedAt: Timestamp,
  sessionId: string | null,
): History {
  const newAwards = findNewMedals(history, MEDALS, DRILLS).map((medal) => ({
    medalId: medal.id,
    earnedAt,
    sessionId,
  }));
  if (newAwards.length === 0) return history;
  return { ...history, medalAwards: [...history.medalAwards, ...newAwards] };
}
