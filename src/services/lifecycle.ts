import { AppState, Platform } from 'react-native';

/** `interruption` covers the background, a call, the app switcher and the notification shade. */
export type LifecycleEvent = 'foreground' | 'interruption';

export interface LifecycleService {
  /** Returns a function that removes the listener. */
  addListener(event: LifecycleEvent, listener: () => void): () => void;
}

export function createLifecycleAdapter(): LifecycleService {
  return {
    addListener(event, listener) {
      const subscriptions = [
        AppState.addEventListener('change', (state) => {
          if (event === (state === 'active' ? 'foreground' : 'interruption')) listener();
        }),
      ];
      // Android reports the notification shade only as `blur`.
      if (event === 'interruption' && Platform.OS === 'android') {
        subscriptions.push(AppState.addEventListener('blur', listener));
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
