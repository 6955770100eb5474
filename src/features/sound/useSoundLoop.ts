import { useEffect } from 'react';

import type { Sound } from '@/domain/records';
import { useData, useServices } from '@/state/AppProvider';

/** Plays `sound` at the volume in Settings while `isPlaying` and the component is mounted. */
export function useSoundLoop(sound: Sound, isPlaying: boolean): void {
  const { audio } = useServices();
  const volume = useData((state) => state.settings.volume);
  useEffect(() => {
    if (isPlaying && sound !== 'off') return audio.startLoop(sound, volume);
  }, [audio, isPlaying, sound, volume]);
}
