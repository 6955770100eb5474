import type { Medal } from '@/domain/medals';

/** Ids are stored in awards and backups, so they never change. */
export const MEDALS = [
  { id: 'streak-3', ruleType: 'streak', threshold: 3, drillId: null },
  { id: 'streak-7', ruleType: 'streak', threshold: 7, drillId: null },
  { id: 'streak-14', ruleType: 'streak', threshold: 14, drillId: null },
  { id: 'streak-30', ruleType: 'streak', threshold: 30, drillId: null },
  { id: 'streak-100', ruleType: 'streak', threshold: 100, drillId: null },
  { id: 'sessions-1', ruleType: 'sessions', threshold: 1, drillId: null },
  { id: 'sessions-10', ruleType: 'sessions', threshold: 10, drillId: null },
  { id: 'sessions-50', ruleType: 'sessions', threshold: 50, drillId: null },
  { id: 'sessions-200', ruleType: 'sessions', threshold: 200, drillId: null },
  { id: 'minutes-60', ruleType: 'minutesTotal', threshold: 60, drillId: null },
  { id: 'minutes-300', ruleType: 'minutesTotal', threshold: 300, drillId: null },
  { id: 'minutes-1000', ruleType: 'minutesTotal', threshold: 1000, drillId: null },
  { id: 'minutes-3000', ruleType: 'minutesTotal', threshold: 3000, drillId: null },
  { id: 'pillars-1', ruleType: 'pillarAll', threshold: 1, drillId: null },
  { id: 'pillars-10', ruleType: 'pillarAll', threshold: 10, drillId: null },
  { id: 'focus-lock', ruleType: 'metric', threshold: 4, drillId: 'focus-lock' },
  { id: 'number-grid', ruleType: 'metric', threshold: 1.1, drillId: 'number-grid' },
  { id: 'letter-cancellation', ruleType: 'metric', threshold: 45, drillId: 'letter-cancellation' },
  { id: 'vigilance', ruleType: 'metric', threshold: 370, drillId: 'vigilance' },
  { id: 'go-no-go', ruleType: 'metric', threshold: 1, drillId: 'go-no-go' },
  { id: 'stroop', ruleType: 'metric', threshold: 45, drillId: 'stroop' },
  { id: 'flanker', ruleType: 'metric', threshold: 55, drillId: 'flanker' },
  {
    id: 'dimensional-shifting',
    ruleType: 'metric',
    threshold: 36,
    drillId: 'dimensional-shifting',
  },
  { id: 'dual-n-back', ruleType: 'metric', threshold: 3, drillId: 'dual-n-back' },
  { id: 'spatial-span', ruleType: 'metric', threshold: 7, drillId: 'spatial-span' },
  { id: 'reverse-spatial-span', ruleType: 'metric', threshold: 6, drillId: 'reverse-spatial-span' },
  { id: 'paired-associates', ruleType: 'metric', threshold: 6, drillId: 'paired-associates' },
  { id: 'rhythm', ruleType: 'metric', threshold: 22, drillId: 'rhythm' },
  { id: 'time-perception', ruleType: 'metric', threshold: 0.04, drillId: 'time-perception' },
  { id: 'breathing', ruleType: 'sessions', threshold: 10, drillId: 'breathing' },
] as const satisfies readonly Medal[];

export type CatalogMedal = (typeof MEDALS)[number];
export type MedalId = CatalogMedal['id'];
