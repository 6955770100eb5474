import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { isTarget } from '@/domain/drills/memory/dualNBack';

import { FakeAudio } from '../fakes/audio';
import {
  advanceClock,
  emitLifecycleEvent,
  flushUpdates,
  launchSeededApp,
  moveSlider,
  pressControl,
  relaunchApp,
} from '../support/app';
import { buildSession } from '../support/records';
import {
  advanceToOnset,
  advanceUntil,
  getViewProps,
  playRun,
  skipToResult,
  startDrill,
  startRun,
  touchTargets,
} from '../support/run';
import { readStoredTables } from '../support/storage';

/** Pauses to force a checkpoint, and returns the stored tables. */
async function readCheckpoint(services: Awaited<ReturnType<typeof startDrill>>) {
  await pressControl('pause-button');
  return readStoredTables(services.storage);
}

describe('starting', () => {
  test('the rule of a drill never played waits for a tap', async () => {
    const services = await launchSeededApp('/drills');
    await pressControl('drill-play-flanker');
    await advanceClock(services, 10_000);
    expect(screen.getByTestId('ready-panel')).toHaveTextContent(/middle arrow points to/);
  });

  test('the play button starts at once with the last duration and variant and the default sound', async () => {
    const sessions = [
      buildSession({ drillId: 'breathing', plannedSec: 420, variant: 'downshift' }),
    ];
    const services = await launchSeededApp('/drills', {
      sessions,
      settings: { defaultSound: 'rain' },
    });
    await pressControl('drill-play-breathing');
    await advanceClock(services, 3000);
    expect(readStoredTables(services.storage).sessions[1]).toMatchObject({
      status: 'running',
      plannedSec: 420,
      variant: 'downshift',
      sound: 'rain',
    });
  });

  test('Start uses the duration chosen on Intro', async () => {
    const services = await launchSeededApp('/drill/flanker');
    await moveSlider('duration-slider', 7);
    await startRun(services);
    expect(screen.getByTestId('run-clock')).toHaveTextContent('7:00');
  });

  test('a link to an unknown drill shows the not-found screen', async () => {
    await launchSeededApp('/run/unknown');
    expect(screen.getByTestId('not-found-screen')).toBeOnTheScreen();
  });
});

describe('touches', () => {
  test.each([0, 100])(
    'a touch at 420 ms whose handler runs %i ms late stores rtMs 420',
    async (delayMs) => {
      const services = await startDrill('flanker');
      const onsetMs = await advanceToOnset(services);
      services.clock.block(420 + delayMs);
      touchTargets(['left'], onsetMs + 420);
      expect((await readCheckpoint(services)).trials).toMatchObject([{ rtMs: 420 }]);
    },
  );

  test('a double tap scores once and leaves the next stimulus unanswered', async () => {
    const services = await startDrill('flanker');
    const onsetMs = await advanceToOnset(services);
    await advanceClock(services, 400);
    touchTargets(['left'], onsetMs + 400);
    await advanceClock(services, 150);
    touchTargets(['left'], onsetMs + 550);
    await advanceClock(services, 600);
    expect(screen.getByTestId('stimulus')).toBeOnTheScreen();
    expect((await readCheckpoint(services)).trials).toHaveLength(1);
  });

  test('a touch outside every target gives no response', async () => {
    const services = await startDrill('flanker');
    touchTargets(['elsewhere'], await advanceToOnset(services));
    expect((await readCheckpoint(services)).trials).toEqual([]);
  });

  test('both n-back buttons in one multi-touch event score both channels', async () => {
    const services = await startDrill('dual-n-back');
    const getState = () => getViewProps('dual-n-back').state;
    advanceUntil(
      services,
      () => isTarget(getState(), 'position') && isTarget(getState(), 'letter'),
    );
    await advanceClock(services, 616);
    touchTargets(['position', 'letter'], services.clock.getMonotonicMs());
    expect(getState().trials.slice(-2)).toMatchObject([
      { response: 'position', correct: true, rtMs: 600 },
      { response: 'letter', correct: true, rtMs: 600 },
    ]);
  });

  test('the activate action of a screen reader gives a response', async () => {
    const services = await startDrill('flanker');
    await advanceToOnset(services);
    fireEvent(screen.getByRole('button', { name: 'Right' }), 'accessibilityAction');
    expect((await readCheckpoint(services)).trials).toMatchObject([{ response: 'right' }]);
  });
});

describe('pausing and quitting', () => {
  test('Pause hides the stimulus', async () => {
    await advanceToOnset(await startDrill('stroop'));
    await pressControl('pause-button');
    expect(screen.queryByTestId('stimulus')).toBeNull();
  });

  test('Resume repeats the start countdown', async () => {
    await startDrill('stroop');
    await pressControl('pause-button');
    await pressControl('resume-button');
    expect(screen.getByTestId('countdown-panel')).toBeOnTheScreen();
  });

  test('the screen stays awake only while the drill runs', async () => {
    const { device } = await startDrill('stroop');
    const runningCount = device.wakeLockCount;
    await pressControl('pause-button');
    expect([runningCount, device.wakeLockCount]).toEqual([1, 0]);
  });

  test('a back navigation asks before quitting', async () => {
    await startDrill('stroop');
    act(() => router.back());
    await flushUpdates();
    expect(screen.getByText('Quit this drill?')).toBeOnTheScreen();
  });

  test.each([
    [59, 0],
    [60, 1],
  ])(
    'a confirmed quit after %i s stores an abandoned session worth %i minutes',
    async (activeSec, minutes) => {
      const services = await startDrill('breathing');
      await advanceClock(services, activeSec * 1000);
      await pressControl('quit-button');
      await pressControl('confirm-quit-button');
      expect(screen.getByTestId('intro-screen')).toBeOnTheScreen();
      expect(readStoredTables(services.storage)).toMatchObject({
        sessions: [{ status: 'abandoned', activeSec }],
        dayLogs: [{ minutes }],
      });
    },
  );

  test('a kill leaves an abandoned session with the time and trials of the last checkpoint', async () => {
    const services = await startDrill('flanker');
    await advanceClock(services, 25_000);
    const { sessions, trials } = readStoredTables((await relaunchApp(services)).storage);
    expect(sessions).toMatchObject([{ status: 'abandoned', activeSec: 21 }]);
    expect(trials).toHaveLength(13);
  });

  test('the countdown shows 0:00 when time is up', async () => {
    const services = await startDrill('breathing');
    await advanceClock(services, 180_000);
    expect(screen.getByTestId('run-clock')).toHaveTextContent('0:00');
  });

  test('a change of the wall clock during a run changes neither its length nor its day', async () => {
    const services = await startDrill('breathing');
    services.clock.setWallClock('2026-06-01T12:00:00+08:00');
    await advanceClock(services, 181_000);
    expect(readStoredTables(services.storage)).toMatchObject({
      sessions: [{ status: 'completed', activeSec: 180 }],
      dayLogs: [{ date: '2027-01-10', minutes: 3 }],
    });
  });
});

describe('practice', () => {
  test('an error is explained', async () => {
    const services = await launchSeededApp('/drill/flanker');
    await startRun(services, 'practice-button');
    await advanceClock(services, 2000);
    expect(screen.getByTestId('explanation-card')).toHaveTextContent(/Time ran out/);
  });

  test.each([
    [100, true],
    [700, false],
  ])('a tap %i ms after an explanation appears leaves it shown: %p', async (delayMs, isShown) => {
    const services = await launchSeededApp('/drill/flanker');
    await startRun(services, 'practice-button');
    advanceUntil(services, () => screen.queryByTestId('explanation-card') !== null);
    await advanceClock(services, delayMs);
    await pressControl('dismiss-explanation-button');
    expect(screen.queryByTestId('explanation-card') !== null).toBe(isShown);
  });

  test('it runs at level 1 whatever the current level', async () => {
    const services = await launchSeededApp('/drill/dual-n-back', {
      sessions: [buildSession({ drillId: 'dual-n-back', level: 4 })],
    });
    await startRun(services, 'practice-button');
    expect(screen.getByText('Same as 1 step back?')).toBeOnTheScreen();
  });

  test('it saves nothing', async () => {
    const services = await launchSeededApp('/drill/flanker');
    await startRun(services, 'practice-button');
    await playRun(services, 'flanker');
    expect(screen.getByTestId('practice-finished-panel')).toBeOnTheScreen();
    expect(services.storage.writeCount).toBe(0);
  });

  test('its last panel starts a scored run', async () => {
    const services = await launchSeededApp('/drill/flanker');
    await startRun(services, 'practice-button');
    await playRun(services, 'flanker');
    await startRun(services, 'start-after-practice-button');
    expect(readStoredTables(services.storage).sessions).toMatchObject([{ status: 'running' }]);
  });
});

describe('sound', () => {
  const WITH_RAIN = { settings: { defaultSound: 'rain', volume: 0.3 } };

  test('a sound tapped in the picker is previewed until the sheet closes', async () => {
    const { audio } = await launchSeededApp('/drill/flanker');
    await pressControl('sound-row');
    await pressControl('sound-cafe');
    const previewedLoops = audio.playingLoops;
    await pressControl('sheet-close-button');
    expect([previewedLoops, audio.playingLoops]).toEqual([[{ sound: 'cafe', volume: 0.5 }], []]);
  });

  test('the loop plays during the run at the volume in Settings', async () => {
    expect((await startDrill('flanker', WITH_RAIN)).audio.playingLoops).toEqual([
      { sound: 'rain', volume: 0.3 },
    ]);
  });

  test('the loop stops when the app is interrupted', async () => {
    const services = await startDrill('flanker', WITH_RAIN);
    await emitLifecycleEvent(services, 'interruption');
    expect(services.audio.playingLoops).toEqual([]);
  });

  test('the loop stops when the drill ends', async () => {
    const services = await startDrill('flanker', WITH_RAIN);
    await skipToResult(services);
    expect(services.audio.playingLoops).toEqual([]);
  });

  test('the spoken variant plays each letter and does not draw it', async () => {
    const services = await launchSeededApp('/drill/dual-n-back');
    await pressControl('variant-spoken');
    await startRun(services);
    services.audio.playedClipIds.length = 0;
    await advanceToOnset(services);
    expect(services.audio.playedClipIds).toEqual([expect.stringMatching(/^[CHKLOQRY]$/)]);
    expect(screen.getByTestId('stimulus')).toBeEmptyElement();
  });

  test('declining the sound check runs the shown variant', async () => {
    const services = await launchSeededApp('/run/dual-n-back?variant=spoken');
    await startRun(services, 'decline-sound-button');
    expect(readStoredTables(services.storage).sessions).toMatchObject([{ variant: 'shown' }]);
  });

  test('a clip that fails to load makes the run show the letters', async () => {
    const audio = Object.assign(new FakeAudio(), { isFailingToLoad: true });
    const services = await launchSeededApp('/run/dual-n-back?variant=spoken', {}, { audio });
    await startRun(services, 'ready-button');
    await advanceToOnset(services);
    expect(screen.getByTestId('stimulus')).toHaveTextContent(/^[CHKLOQRY]$/);
  });
});
