import { DRILL_IDS, type Drill, type DrillId } from '@/domain/drill';

const CATALOG: Record<DrillId, Omit<Drill, 'id'>> = {
  'focus-lock': {
    pillar: 'sustained',
    minMin: 3,
    maxMin: 10,
    slots: ['morning', 'dusk'],
    metricUnit: 'mean',
    articleIds: ['visual-search-and-tracking', 'synaptic-plasticity'],
  },
  'number-grid': {
    pillar: 'sustained',
    minMin: 3,
    maxMin: 10,
    slots: ['morning', 'midday'],
    metricUnit: 'seconds',
    isLowerMetricBetter: true,
    articleIds: ['visual-search-and-tracking', 'reading-your-scores'],
  },
  'letter-cancellation': {
    pillar: 'sustained',
    minMin: 3,
    maxMin: 8,
    slots: ['midday', 'dusk'],
    metricUnit: 'count',
    articleIds: ['visual-search-and-tracking', 'sound-and-attention'],
  },
  vigilance: {
    pillar: 'sustained',
    minMin: 3,
    maxMin: 10,
    slots: ['morning', 'midday'],
    metricUnit: 'milliseconds',
    isLowerMetricBetter: true,
    articleIds: ['vigilance-decrement', 'sleep-and-time-of-day', 'adhd-patterns'],
  },
  'go-no-go': {
    pillar: 'inhibition',
    minMin: 3,
    maxMin: 10,
    slots: ['morning', 'dusk'],
    metricUnit: 'share',
    articleIds: ['response-inhibition', 'dopamine-networks'],
  },
  stroop: {
    pillar: 'inhibition',
    minMin: 3,
    maxMin: 10,
    slots: ['midday', 'dusk'],
    metricUnit: 'count',
    articleIds: ['interference', 'prefrontal-control'],
  },
  flanker: {
    pillar: 'inhibition',
    minMin: 3,
    maxMin: 10,
    slots: ['morning', 'midday'],
    metricUnit: 'count',
    articleIds: ['interference', 'reading-your-scores'],
  },
  'dimensional-shifting': {
    pillar: 'inhibition',
    minMin: 3,
    maxMin: 10,
    slots: ['midday', 'dusk'],
    metricUnit: 'count',
    articleIds: ['task-switching', 'prefrontal-control'],
  },
  'dual-n-back': {
    pillar: 'memory',
    minMin: 5,
    maxMin: 15,
    slots: ['morning', 'midday'],
    metricUnit: 'count',
    variants: ['shown', 'spoken'],
    audibleVariant: 'spoken',
    articleIds: ['working-memory', 'training-transfer'],
  },
  'spatial-span': {
    pillar: 'memory',
    minMin: 3,
    maxMin: 10,
    slots: ['morning', 'night'],
    metricUnit: 'count',
    articleIds: ['working-memory', 'synaptic-plasticity'],
  },
  'reverse-spatial-span': {
    pillar: 'memory',
    minMin: 3,
    maxMin: 10,
    slots: ['dusk'],
    metricUnit: 'count',
    articleIds: ['working-memory', 'training-transfer'],
  },
  'paired-associates': {
    pillar: 'memory',
    minMin: 3,
    maxMin: 10,
    slots: ['dusk', 'night'],
    metricUnit: 'count',
    articleIds: ['associative-memory', 'synaptic-plasticity'],
  },
  rhythm: {
    pillar: 'memory',
    minMin: 3,
    maxMin: 6,
    slots: ['dusk', 'night'],
    metricUnit: 'milliseconds',
    isLowerMetricBetter: true,
    articleIds: ['timing-and-rhythm'],
  },
  'time-perception': {
    pillar: 'memory',
    minMin: 3,
    maxMin: 8,
    slots: ['night'],
    metricUnit: 'share',
    isLowerMetricBetter: true,
    articleIds: ['timing-and-rhythm'],
  },
  breathing: {
    pillar: 'recovery',
    minMin: 3,
    maxMin: 15,
    slots: ['dusk', 'night'],
    metricUnit: 'count',
    variants: ['coherent', 'downshift'],
    articleIds: ['slow-breathing', 'habits-and-streaks'],
  },
};

export const DRILLS: readonly Drill[] = DRILL_IDS.map((id) => ({ id, ...CATALOG[id] }));

const DRILLS_BY_ID = Object.fromEntries(DRILLS.map((drill) => [drill.id, drill]));

export function getDrill(drillId: DrillId): Drill {
  return DRILLS_BY_ID[drillId] as Drill;
}

/** Looks up an id from outside the type system, such as a route parameter. */
export function findDrill(drillId: string | undefined): Drill | undefined {
  return DRILLS.find((drill) => drill.id === drillId);
}
