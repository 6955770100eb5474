import type { Href } from 'expo-router';

import type { Drill, DrillId } from '@/domain/drill';
import { getCurrentLevel } from '@/domain/history';
import { MIN_LEVEL } from '@/domain/level';
import { SOUNDS, type Sound } from '@/domain/records';
import { getLastChoices, resolveChoices, type RunChoices } from '@/domain/runChoices';
import type { DataState } from '@/state/dataStore';

export type RunParams = Partial<Record<'id' | 'minutes' | 'variant' | 'sound' | 'mode', string>>;

export interface RunRequest extends RunChoices {
  sound: Sound;
  isPractice?: boolean;
}

export interface RunPlan extends RunRequest {
  drill: Drill;
  level: number;
  isFirstPlay: boolean;
}

/** Without `request` the run takes the drill's last choices and the default sound. */
export function createRunHref(drillId: DrillId, request?: RunRequest): Href {
  const params: RunParams = {
    id: drillId,
    ...(request && { minutes: String(request.durationMin), sound: request.sound }),
    ...(request?.variant && { variant: request.variant }),
    ...(request?.isPractice && { mode: 'practice' }),
  };
  return { pathname: '/run/[id]', params };
}

/** A link can carry any `params`, so each invalid value falls back to its default. */
export function createRunPlan(
  drill: Drill,
  params: RunParams,
  { history, settings }: DataState,
): RunPlan {
  const isPractice = params.mode === 'practice';
  const requestedChoices = { durationMin: Number(params.minutes), variant: params.variant };
  return {
    ...resolveChoices(drill, requestedChoices, getLastChoices(drill, history)),
    drill,
    isPractice,
    sound: SOUNDS.find((sound) => sound === params.sound) ?? settings.defaultSound,
    level: isPractice ? MIN_LEVEL : getCurrentLevel(history, drill.id),
    isFirstPlay: !history.latestByDrill.has(drill.id),
  };
}
