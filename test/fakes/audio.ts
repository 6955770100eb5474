import type { ClipId } from '@/domain/run/task';
import type { AudioService, LoopSound } from '@/services/audio';

export class FakeAudio implements AudioService {
  playingLoops: { sound: LoopSound; volume: number }[] = [];
  readonly playedClipIds: ClipId[] = [];
  isFailingToLoad = false;

  startLoop(sound: LoopSound, volume: number) {
    const loop = { sound, volume };
    if (!this.isFailingToLoad) this.playingLoops.push(loop);
    return () => {
      this.playingLoops = this.playingLoops.filter((other) => other !== loop);
    };
  }

  loadClips(clipIds: readonly ClipId[], onError: () => void) {
    let loadedClipIds = this.isFailingToLoad ? [] : clipIds;
    if (this.isFailingToLoad && clipIds.length > 0) onError();
    return {
      playClip: (clipId: ClipId) => {
        if (loadedClipIds.includes(clipId)) this.playedClipIds.push(clipId);
      },
      release: () => {
        loadedClipIds = [];
      },
    };
  }
}
