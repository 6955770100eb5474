import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakeServices } from '../fakes';
import { advanceClock, flushUpdates, launchApp } from '../support/app';
import { startRun } from '../support/run';
import { createSeededStorage } from '../support/storage';

const FRAME_COUNT = 16;
const FRAME_MS = 20;

// From each `startMs` no phase and no second of the countdown begins for the sampled 320 ms.
test.each([
  { drillId: 'focus-lock', testID: 'moving-disc', startMs: 2100 },
  { drillId: 'rhythm', testID: 'rhythm-ball', startMs: 1220 },
  { drillId: 'breathing', testID: 'breathing-orb', startMs: 2100 },
])(
  'the $testID moves in each frame without a React commit',
  async ({ drillId, testID, startMs }) => {
    const onCommit = jest.fn();
    const services = await launchApp(
      createFakeServices({ storage: createSeededStorage() }),
      `/drill/${drillId}`,
      onCommit,
    );
    await startRun(services);
    await advanceClock(services, startMs);
    await flushUpdates(1200);
    expect(onCommit).toHaveBeenCalled();
    onCommit.mockClear();

    const transforms = new Set<string>();
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      await advanceClock(services, FRAME_MS);
      await flushUpdates(FRAME_MS);
      const [view] = screen.getAllByTestId(testID, { includeHiddenElements: true });
      transforms.add(JSON.stringify(getAnimatedStyle(view).transform));
    }

    expect(transforms.size).toBe(16);
    expect(onCommit).not.toHaveBeenCalled();
  },
);
