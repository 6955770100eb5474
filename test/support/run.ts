import { act, screen, within } from '@testing-library/react-native';

import type { DrillId } from '@/domain/drill';
import { DRILL_MODULES } from '@/features/run/views';

import type { DumpContents } from '../../dev/storageDump';
import type { FakeServices } from '../fakes';
import { SOLVERS } from '../participants/solvers';
import { advanceClock, flushUpdates, launchSeededApp, pressControl } from './app';
import { getRectangle } from './layout';

const MAX_WAIT_MS = 20 * 60_000;

type Scope = ReturnType<typeof within>;

/** Sends one touch-down event with a finger on each response target, then lifts the fingers. */
export function touchTargets(
  responses: string[],
  timestampMs: number,
  scope: Scope = screen,
): void {
  const changedTouches = responses.map((response, identifier) => {
    const { left, top } = getRectangle(`response-${response}`);
    return { identifier, pageX: left + 10, pageY: top + 10, timestamp: timestampMs };
  });
  const { props } = scope.getByTestId('touch-surface');
  act(() => props.onResponderStart({ nativeEvent: { changedTouches } }));
  act(() => props.onResponderEnd({ nativeEvent: { changedTouches } }));
}

/** Taps Start on Intro, and Ready where the rule waits, and passes the start countdown. */
export async function startRun(services: FakeServices, startTestID = 'start-button') {
  await pressControl(startTestID);
  if (screen.queryByTestId('ready-button')) await pressControl('ready-button');
  await advanceClock(services, 3000);
}

/** Launches the app on the drill's Intro, and starts its first round. */
export async function startDrill(drillId: DrillId, contents: DumpContents = {}) {
  const services = await launchSeededApp(`/drill/${drillId}`, contents);
  await startRun(services);
  return services;
}

/** Advances to the first frame of `phase`, and returns its state. */
export async function advanceToPhase(services: FakeServices, drillId: DrillId, phase: string) {
  advanceUntil(services, () => getViewProps(drillId).state.phase === phase);
  await advanceClock(services, 16);
  return getViewProps(drillId).state;
}

export async function touchAfter(
  services: FakeServices,
  delayMs: number,
  response: string | number,
) {
  await advanceClock(services, delayMs);
  touchTargets([String(response)], services.clock.getMonotonicMs());
}

/** Runs the clock's timers one by one until `isDone`. */
export function advanceUntil({ clock }: FakeServices, isDone: () => boolean): void {
  const limitMs = clock.getMonotonicMs() + MAX_WAIT_MS;
  while (!isDone()) {
    if (clock.getMonotonicMs() >= limitMs)
      throw new Error(`condition unmet after ${MAX_WAIT_MS} ms`);
    act(() => void clock.runNextTimer(limitMs));
  }
}

/** Advances to the frame in which the next stimulus appears, and returns that monotonic time. */
export async function advanceToOnset(services: FakeServices): Promise<number> {
  advanceUntil(services, () => screen.queryByTestId('stimulus') === null);
  advanceUntil(services, () => screen.queryByTestId('stimulus') !== null);
  await advanceClock(services, 16);
  return services.clock.getMonotonicMs();
}

/** Returns the props of the mounted drill view, or undefined outside a running round. */
export function getViewProps(drillId: DrillId, scope: Scope = screen): any {
  return scope.UNSAFE_queryByType(DRILL_MODULES[drillId].View)?.props;
}

interface PlayOptions {
  /** Counted from the state change, which is one frame before a stimulus onset. */
  rtMs?: number;
  /** Replaces the correct response; null gives none. `index` counts the opportunities. */
  selectResponse?: (correctResponse: string, index: number) => string | null;
  isDone?: () => boolean;
}

/** Answers through the touch surface until the drill view leaves the screen or `isDone`. */
export async function playRun(services: FakeServices, drillId: DrillId, options: PlayOptions = {}) {
  const { clock } = services;
  const solver = SOLVERS[drillId];
  const { rtMs = solver.skilledRtMs, selectResponse = (response) => response, isDone } = options;
  // A query of the whole tree after each timer would also walk the screens behind the run.
  const scope = within(screen.getByTestId('run-screen'));
  let plannedState: unknown;
  let plan: { response: string | null; atMs: number } | null = null;
  let index = 0;

  for (
    let props = getViewProps(drillId, scope);
    props && !isDone?.();
    props = getViewProps(drillId, scope)
  ) {
    if (props.state !== plannedState) {
      plannedState = props.state;
      const answer = solver.findCorrectResponse(props.state);
      const delayMs = answer?.atMs === undefined ? rtMs : answer.atMs - props.getActiveMs();
      plan = answer && {
        response: selectResponse(answer.response, index++),
        atMs: clock.getMonotonicMs() + delayMs,
      };
    }
    let hasRunTimer = false;
    act(() => void (hasRunTimer = clock.runNextTimer(plan?.atMs ?? Infinity)));
    if (!hasRunTimer) {
      if (plan?.response) touchTargets([plan.response], clock.getMonotonicMs(), scope);
      plan = null;
    }
  }
  advanceUntil(services, () => screen.queryByTestId('time-up-panel') === null);
  await flushUpdates();
}

/** Jumps to the end of the run without further trials, and waits for Result. */
export async function skipToResult(services: FakeServices): Promise<void> {
  services.clock.block(MAX_WAIT_MS);
  await advanceClock(services, 1000);
}
