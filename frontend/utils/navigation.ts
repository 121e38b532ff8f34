import { router, type Href } from 'expo-router';

/** Goes back or, on a screen that a link or a reload opened, to `fallback`. */
export function goBack(fallback: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
