import type { TimeSlot } from './timeSlot';

export const PILLARS = ['sustained', 'inhibition', 'memory', 'recovery'] as const;
export type Pillar = (typeof PILLARS)[number];

export const DRILL_IDS = [
  'focus-lock',
  'number-grid',
  'letter-cancellation',
  'vigilance',
  'go-no-go',
  'stroop',
  'flanker',
  'dimensional-shifting',
  'dual-n-back',
  'spatial-span',
  'reverse-spatial-span',
  'paired-associates',
  'rhythm',
  'time-perception',
  'breathing',
] as const;
export type DrillId = (typeof DRILL_IDS)[number];

export const VARIANTS = ['shown', 'spoken', 'coherent', 'downshift'] as const;
export type Variant = (typeof VARIANTS)[number];

/** `share` is a fraction in 0–1; `mean` is a count averaged over rounds. */
export type MetricUnit = 'count' | 'mean' | 'seconds' | 'milliseconds' | 'share';

export interface Drill {
  id: DrillId;
  pillar: Pillar;
  minMin: number;
  maxMin: number;
  slots: readonly TimeSlot[];
  metricUnit: MetricUnit;
  isLowerMetricBetter?: boolean;
  /** The first entry is the default. */
  variants?: readonly Variant[];
  /** The variant that cannot be played without sound; its run opens with a sound check. */
  audibleVariant?: Variant;
  articleIds: readonly string[];
}

/** Recovery drills have no trials, accuracy or level. */
export function isScoredDrill(drill: Drill): boolean {
  return drill.pillar !== 'recovery';
}
