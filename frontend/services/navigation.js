import { router } from 'expo-router';

/** Closes every screen above the tabs and selects Home. */
export function returnToScanner() {
  router.dismissTo('/');
}

/** Goes back one screen, or to Home when a link opened the current screen directly. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
