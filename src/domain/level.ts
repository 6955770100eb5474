export const MIN_LEVEL = 1;
export const MAX_LEVEL = 10;
export const LEVEL_UP_ACCURACY = 0.85;
const LEVEL_DOWN_ACCURACY = 0.6;

export function computeNextLevel(level: number, accuracy: number | null): number {
  if (accuracy === null) return level;
  if (accuracy >= LEVEL_UP_ACCURACY) return Math.min(level + 1, MAX_LEVEL);
  if (accuracy < LEVEL_DOWN_ACCURACY) return Math.max(level - 1, MIN_LEVEL);
  return level;
}

/** Interpolates a drill parameter linearly between its values at levels 1 and 10. */
export function interpolateByLevel(level: number, minLevelValue: number, maxLevelValue: number) {
  const fraction = (level - MIN_LEVEL) / (MAX_LEVEL - MIN_LEVEL);
  return minLevelValue + (maxLevelValue - minLevelValue) * fraction;
}
