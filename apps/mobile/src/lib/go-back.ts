import { router } from "expo-router";

/** A screen that was opened from a link has nothing behind it, so Back leads Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
