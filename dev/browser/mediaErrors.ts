/**
 * A browser rejects `play()` when the sound is stopped early or autoplay is blocked, and expo-audio
 * leaves that promise unhandled. The sound then stays silent, as after a load failure on a phone.
 */
export function ignorePlaybackRejections(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch(() => undefined);
  };
}
