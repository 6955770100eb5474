import { useMemo } from 'react';

import { getDayLog } from '@/domain/dayLog';
import { computeStreak } from '@/domain/streak';
import type { LocalDate } from '@/domain/calendar';
import { useFocusedData } from '@/state/useFocusedData';

/** The goal progress of `date`, in the whole minutes that are displayed, and the streak on it. */
export function useDailyProgress(date: LocalDate) {
  const dayLogs = useFocusedData((state) => state.history.dayLogs);
  const defaultGoalMin = useFocusedData((state) => state.settings.dailyGoalMin);
  return useMemo(() => {
    const { minutes, goalMin, goalMet } = getDayLog(dayLogs, date, defaultGoalMin);
    return {
      goalMin,
      goalMet,
      minutes: Math.floor(minutes),
      remainingMin: goalMin - Math.floor(minutes),
      fraction: minutes / goalMin,
      streak: computeStreak(dayLogs, date),
    };
  }, [dayLogs, date, defaultGoalMin]);
}
