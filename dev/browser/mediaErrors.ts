const PLAYBACK_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/**
 * A browser rejects `play()` when the sound is stopped early or autoplay is blocked, and expo-audio
 * leaves that promise unhandled. The sound then stays silent, as after a load failure on a phone.
 */
export function ignorePlaybackRejections(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (
        !(event.reason instanceof DOMException) ||
        !PLAYBACK_ERROR_NAMES.includes(event.reason.name)
      )
        return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
