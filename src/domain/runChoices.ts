import type { Drill, Variant } from './drill';
import type { History } from './history';

export interface RunChoices {
  durationMin: number;
  variant: Variant | undefined;
}

/** Replaces each choice that `drill` does not offer with the one in `fallback`. */
export function resolveChoices(
  drill: Drill,
  choices: { durationMin?: number; variant?: string },
  fallback: RunChoices,
): RunChoices {
  const { durationMin = NaN } = choices;
  const isDurationOffered =
    Number.isInteger(durationMin) && durationMin >= drill.minMin && durationMin <= drill.maxMin;
  return {
    durationMin: isDurationOffered ? durationMin : fallback.durationMin,
    variant: drill.variants?.find((variant) => variant === choices.variant) ?? fallback.variant,
  };
}

/** Returns the last duration and variant of `drill`, else its minimum and default. */
export function getLastChoices(drill: Drill, history: History): RunChoices {
  const defaults = { durationMin: drill.minMin, variant: drill.variants?.[0] };
  const latest = history.latestByDrill.get(drill.id);
  if (!latest) return defaults;
  return resolveChoices(
    drill,
    { durationMin: latest.plannedSec / 60, variant: latest.variant },
    defaults,
  );
}
