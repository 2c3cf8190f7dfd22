import { router } from 'expo-router';

/** A screen that a deep link opened has no previous screen, so it returns to the start. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen and shows the start screen of the current user. */
export function resetNavigation(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
