import { DRILLS } from '@/content/drills';
import { MEDALS, type CatalogMedal } from '@/content/medals';
import type { LocalDate } from '@/domain/calendar';
import type { History } from '@/domain/history';
import { createMedalEvaluator, type MedalProgress } from '@/domain/medals';
import { getLocalDate } from '@/domain/timestamp';

export type MedalStatus =
  | { medal: CatalogMedal; isEarned: true; earnedDate: LocalDate }
  | { medal: CatalogMedal; isEarned: false; progress: MedalProgress };

/** Evaluates only the medals without an award, since a rule may read the whole history. */
export function listMedalStatuses(history: History): MedalStatus[] {
  const awardsByMedalId = new Map(history.medalAwards.map((award) => [award.medalId, award]));
  const evaluateMedal = createMedalEvaluator(history, DRILLS);
  return MEDALS.map((medal) => {
    const award = awardsByMedalId.get(medal.id);
    return award
      ? { medal, isEarned: true, earnedDate: getLocalDate(award.earnedAt) }
      : { medal, isEarned: false, progress: evaluateMedal(medal) };
  });
}
