import { screen } from '@testing-library/react-native';

import { DRILLS } from '@/content/drills';
import { isScoredDrill } from '@/domain/drill';
import { computeAccuracy, computeMeanRtMs } from '@/domain/scoring';

import { launchSeededApp } from '../support/app';
import { playRun, startRun } from '../support/run';
import { readStoredTables } from '../support/storage';

test.each(DRILLS)(
  '$id is played from Intro to Result and stored with its trials',
  async (drill) => {
    const services = await launchSeededApp(`/drill/${drill.id}`);
    await startRun(services);
    await playRun(services, drill.id);

    const { sessions, trials } = readStoredTables(services.storage);
    expect(screen.getByTestId('result-metric')).toBeOnTheScreen();
    expect(computeAccuracy(trials)).toBe(isScoredDrill(drill) ? 1 : null);
    expect(sessions).toMatchObject([
      {
        status: 'completed',
        activeSec: drill.minMin * 60,
        accuracy: computeAccuracy(trials),
        meanRtMs: computeMeanRtMs(trials),
      },
    ]);
  },
);
