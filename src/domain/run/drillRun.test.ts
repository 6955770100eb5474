import { idleParticipant, perfectParticipant } from '@test/participants/participants';
import {
  simulateRun,
  startSimulation,
  type SimulationOptions,
} from '@test/participants/simulation';

/** Starts Flanker, whose timeout at level 1 is 1,100 ms, and advances to the first onset. */
function startAtOnset(options?: SimulationOptions) {
  const simulation = startSimulation('flanker', options);
  const { run, clock, getState, advanceUntil } = simulation;
  advanceUntil(() => getState()?.phase === 'stimulus' && !run.getSnapshot().isOnsetPending);
  const { correctResponse } = getState().stimulus;
  return { ...simulation, correctResponse, onsetMs: clock.getMonotonicMs() };
}

describe('start', () => {
  test('the countdown shows 3, 2 and 1 for a second each', () => {
    const { run, clock } = startSimulation('flanker');
    const values = [0, 1000, 1000].map((durationMs) => {
      clock.advance(durationMs);
      return run.getSnapshot().countdownSec;
    });
    expect(values).toEqual([3, 2, 1]);
  });

  test('the countdown is not active time', () => {
    const { run, clock } = startSimulation('flanker');
    clock.advance(3500);
    expect(run.getActiveMs()).toBe(500);
  });

  test('quitting during the first countdown reports no checkpoint', () => {
    const { run, checkpoints } = startSimulation('flanker');
    run.quit();
    expect(checkpoints).toEqual([]);
  });
});

describe('reaction time', () => {
  test.each([0, 100, 2000])(
    'a touch at 400 ms whose handler runs %i ms late has rtMs 400',
    (delayMs) => {
      const { run, clock, onsetMs, correctResponse, finishRun } = startAtOnset();
      clock.block(400 + delayMs);
      run.submitResponse(correctResponse, onsetMs + 400);
      expect(finishRun()).toMatchObject([{ correct: true, rtMs: 400 }]);
    },
  );

  test('a touch before the deadline replaces the timeout that overtook it', () => {
    const { run, clock, onsetMs, correctResponse, finishRun } = startAtOnset();
    clock.advance(1190);
    run.submitResponse(correctResponse, onsetMs + 1090);
    expect(finishRun()).toMatchObject([{ correct: true, rtMs: 1090 }]);
  });

  test('a touch after the deadline is a timeout although the timer has not fired', () => {
    const { run, clock, onsetMs, correctResponse, finishRun } = startAtOnset();
    clock.block(1150);
    run.submitResponse(correctResponse, onsetMs + 1110);
    expect(finishRun()).toMatchObject([{ correct: false, response: null, rtMs: null }]);
  });

  test('a stimulus drawn 100 ms late keeps its whole response window', () => {
    const { run, clock, getState, advanceUntil, finishRun } = startSimulation('flanker');
    advanceUntil(() => run.getSnapshot().isOnsetPending);
    clock.block(100);
    clock.advance(1099);
    run.submitResponse(getState().stimulus.correctResponse, clock.getMonotonicMs());
    expect(finishRun()).toMatchObject([{ correct: true, rtMs: 1099 }]);
  });

  test('a touch from before the onset does not answer the stimulus', () => {
    const { run, clock, onsetMs, correctResponse, finishRun } = startAtOnset();
    clock.advance(50);
    run.submitResponse(correctResponse, onsetMs - 5);
    expect(finishRun()).toEqual([]);
  });

  test('a double tap scores once, even when its second touch is delivered after the next onset', () => {
    const { run, clock, onsetMs, correctResponse, finishRun } = startAtOnset();
    clock.advance(400);
    run.submitResponse(correctResponse, onsetMs + 400);
    clock.advance(800);
    run.submitResponse(correctResponse, onsetMs + 520);
    expect(finishRun()).toHaveLength(1);
  });
});

describe('pause', () => {
  test('paused time and the resume countdown are not active time', () => {
    const { run, clock } = startSimulation('flanker');
    clock.advance(3000 + 5000);
    run.pause();
    clock.advance(30_000);
    run.start();
    clock.advance(3000 + 1000);
    expect(run.getActiveMs()).toBe(6000);
  });

  test('a pause drops the unfinished round', () => {
    const { run, clock, finishRun } = startAtOnset();
    run.pause();
    clock.advance(5000);
    expect(finishRun()).toEqual([]);
  });

  test('a pause keeps the finished rounds', () => {
    const { run, clock, correctResponse, finishRun } = startAtOnset();
    clock.advance(400);
    run.submitResponse(correctResponse, clock.getMonotonicMs());
    run.pause();
    expect(finishRun()).toHaveLength(1);
  });

  test('resuming begins a new round', () => {
    const { run, clock, getState } = startAtOnset();
    run.pause();
    run.start();
    clock.advance(3000);
    expect(getState().phase).toBe('fixation');
  });

  test('a pause during the countdown stops it', () => {
    const { run, clock } = startSimulation('flanker');
    run.pause();
    clock.advance(10_000);
    expect(run.getSnapshot().status).toBe('paused');
  });

  test('a pause reports a paused checkpoint', () => {
    const { run, checkpoints } = startAtOnset();
    run.pause();
    expect(checkpoints.map(({ status }) => status)).toEqual(['running', 'paused']);
  });
});

describe('checkpoints and completion', () => {
  test('a run reports a checkpoint at the first event after each 10 s', () => {
    const { clock, checkpoints } = startSimulation('flanker');
    clock.advance(3000 + 35_000);
    expect(checkpoints.map(({ activeMs }) => Math.floor(activeMs / 10_000))).toEqual([0, 1, 2, 3]);
  });

  test('a completed run has exactly the planned active time', () => {
    expect(simulateRun('flanker', idleParticipant).activeMs).toBe(180_000);
  });

  test('a completion timer that fires late does not add active time', () => {
    const { clock, checkpoints } = startAtOnset();
    clock.block(200_000);
    clock.advance(0);
    expect(checkpoints.at(-1)).toMatchObject({ status: 'completed', activeMs: 180_000 });
  });

  test('the end of the run drops the unfinished round', () => {
    // A 1-back block lasts 67 s, so the fifth block is cut off at 300 s.
    expect(simulateRun('dual-n-back', perfectParticipant).rounds).toHaveLength(4);
  });
});

describe('practice', () => {
  test('an error stops the clock until its explanation is dismissed', () => {
    const { run, clock } = startAtOnset({ plannedSec: null });
    clock.advance(60_000);
    expect([run.getSnapshot().errorKind, run.getActiveMs()]).toEqual(['timeout', 1316]);
  });

  test("practice ends after the task's round count", () => {
    expect(simulateRun('flanker', perfectParticipant, { plannedSec: null }).rounds).toHaveLength(8);
  });
});
