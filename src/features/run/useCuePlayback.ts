import { useEffect, useEffectEvent } from 'react';

import type { DrillRun } from '@/domain/run/drillRun';
import type { ClipId } from '@/domain/run/task';
import { useHaptics, useServices } from '@/state/AppProvider';

/** Plays the run's cues while `isLive`. The clips load during the start countdown. */
export function useCuePlayback(
  run: DrillRun<unknown>,
  clipIds: readonly ClipId[],
  isLive: boolean,
  onClipError: () => void,
): void {
  const { audio } = useServices();
  const playHaptic = useHaptics();
  const reportClipError = useEffectEvent(onClipError);

  useEffect(() => {
    if (!isLive) return;
    const clips = audio.loadClips(clipIds, () => reportClipError());
    const removeListener = run.addCueListener((cue) =>
      'clipId' in cue ? clips.playClip(cue.clipId) : playHaptic(cue.hapticPattern),
    );
    return () => {
      removeListener();
      clips.release();
    };
  }, [audio, clipIds, isLive, playHaptic, run]);
}
