import { startSimulation } from '@test/participants/simulation';

import { createRange, repeatItem } from '../../arrays';

type Simulation = ReturnType<typeof startSimulation>;

/** Touches now and delivers the touch after `delayMs`; due timers may run before the delivery. */
function deliverTouch(
  { run, clock }: Simulation,
  response: string,
  delayMs: number,
  areTimersFirst: boolean,
) {
  const timestampMs = clock.getMonotonicMs();
  clock.block(delayMs);
  if (areTimersFirst) clock.advance(0);
  run.submitResponse(response, timestampMs);
}

describe.each([
  [0, false],
  [40, false],
  [40, true],
  [100, false],
  [100, true],
])('a touch delivered %i ms late, with timers first = %p', (delayMs, areTimersFirst) => {
  test.each([
    ['spatial-span', 'recall', 4980],
    ['reverse-spatial-span', 'recall', 4980],
    ['paired-associates', 'probe', 7980],
  ] as const)('keeps its rtMs 20 ms before the %s deadline', (drillId, phase, rtMs) => {
    const simulation = startSimulation(drillId);
    const { run, clock, solver, getState, advanceUntil, finishRun } = simulation;
    advanceUntil(() => getState()?.phase === phase && !run.getSnapshot().isOnsetPending);
    clock.advance(rtMs);
    deliverTouch(
      simulation,
      solver.findCorrectResponse(getState())!.response,
      delayMs,
      areTimersFirst,
    );
    advanceUntil(() => getState().phase === 'feedback');
    expect(finishRun()).toMatchObject([
      { correct: true, rtMs },
      { response: null },
      { response: null },
    ]);
  });

  test('keeps the rhythm intervals and plays each click once across a beat', () => {
    const simulation = startSimulation('rhythm');
    const { run, clock, getState, advanceUntil, finishRun } = simulation;
    let clickCount = 0;
    run.addCueListener(() => (clickCount += 1));
    clock.advance(3000);
    const { originMs, periodMs } = getState();
    for (const index of createRange(25)) {
      clock.advance(originMs + (index + 1) * periodMs - 20 - run.getActiveMs());
      deliverTouch(simulation, 'tap', index % 2 === 0 ? delayMs : 0, areTimersFirst);
    }
    advanceUntil(() => getState().phase === 'feedback');
    expect(finishRun().map((trial) => Number(trial.response) - periodMs)).toEqual(
      repeatItem(0, 24),
    );
    expect(clickCount).toBe(29);
  });

  test('closes a rhythm interval 20 ms before the end of the round', () => {
    const simulation = startSimulation('rhythm');
    const { run, clock, getState, advanceUntil, finishRun } = simulation;
    clock.advance(3000);
    const { originMs, periodMs } = getState();
    clock.advance(originMs + 26 * periodMs - 620);
    run.submitResponse('tap', clock.getMonotonicMs());
    clock.advance(600);
    deliverTouch(simulation, 'tap', delayMs, areTimersFirst);
    advanceUntil(() => getState().phase === 'feedback');
    expect(finishRun().map((trial) => trial.response)).toEqual(['600', ...repeatItem(null, 23)]);
  });

  test('keeps the produced duration 20 ms before both time perception deadlines', () => {
    const simulation = startSimulation('time-perception');
    const { clock, getState, finishRun } = simulation;
    clock.advance(3000 + 9980);
    const producedMs = 2 * getState().targetMs - 20;
    deliverTouch(simulation, 'tap', delayMs, areTimersFirst);
    clock.advance(producedMs - delayMs);
    deliverTouch(simulation, 'tap', delayMs, areTimersFirst);
    expect(finishRun()).toMatchObject([{ response: String(producedMs) }]);
  });
});
