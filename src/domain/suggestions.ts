import { getDayNumber, type LocalDate } from './calendar';
import { findDayLog } from './dayLog';
import type { Drill } from './drill';
import type { History } from './history';
import type { TimeSlot } from './timeSlot';

const SUGGESTION_COUNT = 3;
const MIN_GAP_DAY_COUNT = 3;

/** Returns three of the slot's drills, least recently played first; recovery leads at night. */
export function suggestDrills(drills: readonly Drill[], history: History, slot: TimeSlot): Drill[] {
  function getRank(drill: Drill): number {
    if (slot === 'night' && drill.pillar === 'recovery') return -1;
    const latest = history.latestByDrill.get(drill.id);
    return latest ? Date.parse(latest.startedAt) : 0;
  }
  return drills
    .filter((drill) => drill.slots.includes(slot))
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, SUGGESTION_COUNT);
}

export type CoachingTopic = 'firstDay' | 'goalMet' | 'returnAfterGap' | TimeSlot;

/** A return after a gap follows three or more days without training. */
export function selectCoachingTopic(
  history: History,
  today: LocalDate,
  slot: TimeSlot,
): CoachingTopic {
  if (findDayLog(history.dayLogs, today)?.goalMet) return 'goalMet';
  const previousLog = history.dayLogs.findLast((log) => log.date < today && log.minutes > 0);
  if (!previousLog) return slot === 'night' ? slot : 'firstDay';
  const gapDayCount = getDayNumber(today) - getDayNumber(previousLog.date) - 1;
  return gapDayCount >= MIN_GAP_DAY_COUNT ? 'returnAfterGap' : slot;
}
