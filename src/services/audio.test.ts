import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioAdapter } from './audio';

const mockCalls: string[] = [];
const mockPlayers: any[] = [];

// As in expo-audio: a released player throws on use, and a load failure arrives as a status.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => void mockCalls.push('setAudioMode')),
  createAudioPlayer: jest.fn(() => {
    let isReleased = false;
    const recordCall = (name: string) => {
      if (isReleased) throw new Error(`${name} was called on a released player`);
      mockCalls.push(name);
    };
    const player: any = {
      play: () => recordCall('play'),
      pause: () => recordCall('pause'),
      seekTo: async (seconds: number) => recordCall(`seekTo ${seconds}`),
      addListener: (_event: string, listener: unknown) => (player.emitStatus = listener),
      release() {
        recordCall('release');
        isReleased = true;
      },
    };
    mockPlayers.push(player);
    return player;
  }),
}));

const waitForPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  mockCalls.length = 0;
  mockPlayers.length = 0;
});

test('the audio mode respects the silent switch and mixes with other audio', () => {
  createAudioAdapter().startLoop('rain', 0.4);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    }),
  );
});

test('startLoop loops at the given volume', async () => {
  createAudioAdapter().startLoop('rain', 0.4);
  await waitForPromises();
  expect(mockPlayers).toMatchObject([{ loop: true, volume: 0.4 }]);
});

test('a loop sets the mode before it plays, and pauses before it is released', async () => {
  const stopLoop = createAudioAdapter().startLoop('rain', 0.4);
  await waitForPromises();
  stopLoop();
  expect(mockCalls).toEqual(['setAudioMode', 'play', 'pause', 'release']);
});

test('a loop that is stopped before it has loaded never plays', async () => {
  createAudioAdapter().startLoop('rain', 0.4)();
  await waitForPromises();
  expect(mockCalls).toEqual(['setAudioMode']);
});

test('a loop whose player cannot be created stays silent', async () => {
  jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
    throw new Error('injected load failure');
  });
  const stopLoop = createAudioAdapter().startLoop('rain', 0.4);
  await waitForPromises();
  stopLoop();
  expect(mockCalls).toEqual(['setAudioMode']);
});

test('playClip seeks to the start before it plays', async () => {
  createAudioAdapter().loadClips(['K'], jest.fn()).playClip('K');
  await waitForPromises();
  expect(mockCalls).toEqual(['setAudioMode', 'seekTo 0', 'play']);
});

test('loadClips reports a status with an error', async () => {
  const onError = jest.fn();
  createAudioAdapter().loadClips(['K'], onError);
  await waitForPromises();
  mockPlayers[0].emitStatus({ error: null });
  mockPlayers[0].emitStatus({ error: 'Source error' });
  expect(onError).toHaveBeenCalledTimes(1);
});
