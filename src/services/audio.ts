import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { Sound } from '@/domain/records';
import type { ClipId } from '@/domain/run/task';

export type LoopSound = Exclude<Sound, 'off'>;

export interface ClipSet {
  playClip(clipId: ClipId): void;
  release(): void;
}

export interface AudioService {
  /** Returns a function that stops the loop. A loop that fails to load stays silent. */
  startLoop(sound: LoopSound, volume: number): () => void;
  /** Preloads one player per clip. `onError` is called if any of them fails to load. */
  loadClips(clipIds: readonly ClipId[], onError: () => void): ClipSet;
}

const SOURCES: Record<LoopSound | ClipId, number> = {
  pink: require('../../assets/sounds/pink.wav'),
  white: require('../../assets/sounds/white.wav'),
  rain: require('../../assets/sounds/rain.wav'),
  cafe: require('../../assets/sounds/cafe.wav'),
  click: require('../../assets/sounds/click.wav'),
  C: require('../../assets/sounds/letters/c.wav'),
  H: require('../../assets/sounds/letters/h.wav'),
  K: require('../../assets/sounds/letters/k.wav'),
  L: require('../../assets/sounds/letters/l.wav'),
  O: require('../../assets/sounds/letters/o.wav'),
  Q: require('../../assets/sounds/letters/q.wav'),
  R: require('../../assets/sounds/letters/r.wav'),
  Y: require('../../assets/sounds/letters/y.wav'),
};

/** Respects the silent switch, and leaves other apps' audio playing. */
const AUDIO_MODE = {
  playsInSilentMode: false,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsBackgroundRecording: false,
} as const;

interface ManagedPlayer {
  play(): void;
  release(): void;
}

export function createAudioAdapter(): AudioService {
  let audioModePromise: Promise<void> | undefined;

  function createPlayer(
    source: number,
    properties: Pick<AudioPlayer, 'loop' | 'volume'>,
    onError?: () => void,
  ): ManagedPlayer {
    let player: AudioPlayer | null = null;
    let isReleased = false;
    const reportError = () => !isReleased && onError?.();

    // The mode is set first: under the default mode a player interrupts other apps' audio.
    audioModePromise ??= setAudioModeAsync(AUDIO_MODE);
    const loadPromise = audioModePromise
      .then(() => {
        if (isReleased) return;
        // On iOS a finished clip would otherwise deactivate the session under the other players.
        player = createAudioPlayer(source, { keepAudioSessionActive: true });
        player.loop = properties.loop;
        player.volume = properties.volume;
        player.addListener('playbackStatusUpdate', (status) => status.error && reportError());
      })
      .catch(reportError);

    return {
      play() {
        loadPromise
          .then(() => (properties.loop ? undefined : player?.seekTo(0)))
          .then(() => player?.play())
          .catch(reportError);
      },
      // A player that is only paused resumes by itself on foreground, so it is released.
      release() {
        isReleased = true;
        player?.pause();
        player?.release();
        player = null;
      },
    };
  }

  return {
    startLoop(sound, volume) {
      const player = createPlayer(SOURCES[sound], { loop: true, volume });
      player.play();
      return player.release;
    },
    loadClips(clipIds, onError) {
      const players = new Map(
        clipIds.map((id) => [id, createPlayer(SOURCES[id], { loop: false, volume: 1 }, onError)]),
      );
      return {
        playClip: (clipId) => players.get(clipId)?.play(),
        release: () => players.forEach((player) => player.release()),
      };
    },
  };
}
