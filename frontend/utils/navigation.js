import { router } from 'expo-router';

/** Goes back, or to `fallback` when a link or a reload opened this screen first. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
