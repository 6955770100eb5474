import { getDrill } from '@/content/drills';
import { createRange } from '@/domain/arrays';
import { addDays, listDates, type LocalDate } from '@/domain/calendar';
import { DRILL_IDS, isScoredDrill, type DrillId } from '@/domain/drill';
import { computeNextLevel, MIN_LEVEL } from '@/domain/level';
import {
  createRandomGenerator,
  drawFloat,
  drawInteger,
  drawItem,
  type RandomGenerator,
} from '@/domain/random';
import type { Session, Trial } from '@/domain/records';
import { addSeconds } from '@/domain/timestamp';

export interface SampleOptions {
  lastDate: LocalDate;
  dayCount: number;
  sessionsPerDay?: number;
  /** The share of days without training, and of sessions that are abandoned. */
  lapseShare?: number;
  /** The drills to draw from; by default all of them, with some favourites. */
  drillIds?: readonly DrillId[];
  seed?: number;
}

/** Each drill's metric and mean reaction time for a beginner; null where it records no time. */
const BASELINES: Record<DrillId, { metricValue: number; meanRtMs: number | null }> = {
  'focus-lock': { metricValue: 2.8, meanRtMs: 900 },
  'number-grid': { metricValue: 1.7, meanRtMs: 1400 },
  'letter-cancellation': { metricValue: 30, meanRtMs: 1300 },
  vigilance: { metricValue: 450, meanRtMs: 340 },
  'go-no-go': { metricValue: 0.7, meanRtMs: 390 },
  stroop: { metricValue: 32, meanRtMs: 780 },
  flanker: { metricValue: 40, meanRtMs: 560 },
  'dimensional-shifting': { metricValue: 24, meanRtMs: 880 },
  'dual-n-back': { metricValue: 2, meanRtMs: 950 },
  'spatial-span': { metricValue: 5, meanRtMs: 720 },
  'reverse-spatial-span': { metricValue: 4, meanRtMs: 820 },
  'paired-associates': { metricValue: 4, meanRtMs: 1500 },
  rhythm: { metricValue: 36, meanRtMs: null },
  'time-perception': { metricValue: 0.09, meanRtMs: null },
  breathing: { metricValue: 0, meanRtMs: null },
};

/** Favourites repeat, so that some drills gather enough sessions for a trend. */
const DRILL_POOL: DrillId[] = [
  ...DRILL_IDS,
  ...createRange(4).flatMap((): DrillId[] => ['flanker', 'flanker', 'stroop', 'spatial-span']),
];
const TRIALS_PER_MINUTE = 30;

function createUuid(generator: RandomGenerator): string {
  const drawHex = (length: number) =>
    drawInteger(generator, 0, 16 ** length - 1)
      .toString(16)
      .padStart(length, '0');
  return `${drawHex(8)}-${drawHex(4)}-4${drawHex(3)}-8${drawHex(3)}-${drawHex(6)}${drawHex(6)}`;
}

/** `skill` runs from 0 on the first day to 1 on the last. */
function createScores(
  generator: RandomGenerator,
  drillId: DrillId,
  level: number,
  skill: number,
  activeSec: number,
) {
  const drill = getDrill(drillId);
  if (!isScoredDrill(drill)) {
    return { accuracy: null, meanRtMs: null, metricValue: Math.floor((activeSec * 11) / 120) };
  }
  const { metricValue, meanRtMs } = BASELINES[drillId];
  const gain = 1 + 0.25 * skill + drawFloat(generator, -0.05, 0.05);
  const metric = drill.isLowerMetricBetter ? metricValue / gain : metricValue * gain;
  const accuracy = 1.04 - 0.1 * level + 0.3 * skill + drawFloat(generator, -0.04, 0.04);
  return {
    accuracy: Math.round(Math.min(accuracy, 1) * 100) / 100,
    meanRtMs: meanRtMs && Math.round(meanRtMs / gain),
    metricValue:
      drillId === 'dual-n-back'
        ? level
        : drill.metricUnit === 'count'
          ? Math.round(metric)
          : metric,
  };
}

/** Generates the sessions of a trainee who slowly improves, in start order. */
export function createSampleSessions(options: SampleOptions): Session[] {
  const { lastDate, dayCount, sessionsPerDay = 3, lapseShare = 0, seed = 1 } = options;
  const generator = createRandomGenerator(seed);
  const levels = new Map<DrillId, number>();
  const drawLapse = () => drawFloat(generator, 0, 1) < lapseShare;

  return listDates(addDays(lastDate, 1 - dayCount), dayCount).flatMap((date, dayIndex) =>
    createRange(drawLapse() ? 0 : sessionsPerDay).map((sessionIndex): Session => {
      const drillId = drawItem(generator, options.drillIds ?? DRILL_POOL);
      const { minMin, variants } = getDrill(drillId);
      const level = levels.get(drillId) ?? MIN_LEVEL;
      const plannedSec = 60 * (minMin + drawInteger(generator, 0, 1));
      const isAbandoned = drawLapse() && drawItem(generator, [true, false]);
      const activeSec = isAbandoned ? drawInteger(generator, 20, 150) : plannedSec;
      const startedAt = addSeconds(`${date}T06:00:00.000+08:00`, sessionIndex * 600);
      const scores = createScores(generator, drillId, level, dayIndex / dayCount, activeSec);
      if (!isAbandoned) levels.set(drillId, computeNextLevel(level, scores.accuracy));
      return {
        id: createUuid(generator),
        drillId,
        ...(variants && { variant: variants[0] }),
        startedAt,
        endedAt: addSeconds(startedAt, activeSec),
        plannedSec,
        activeSec,
        status: isAbandoned ? 'abandoned' : 'completed',
        level,
        sound: 'off',
        ...scores,
      };
    }),
  );
}

/** Generates trials of a realistic size that approximate the session's accuracy. */
export function createSampleTrials(
  session: Session,
  trialCount = Math.floor((session.activeSec / 60) * TRIALS_PER_MINUTE),
): Trial[] {
  const { accuracy, meanRtMs } = session;
  if (accuracy === null) return [];
  const generator = createRandomGenerator(Date.parse(session.startedAt) / 1000);
  return createRange(trialCount).map((index) => {
    const correct = index < accuracy * trialCount;
    return {
      id: createUuid(generator),
      sessionId: session.id,
      index,
      stimulus: 'incongruent:left',
      correctResponse: 'left',
      response: correct ? 'left' : 'right',
      correct,
      rtMs: meanRtMs,
    };
  });
}
