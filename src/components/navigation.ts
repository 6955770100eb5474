import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}
