import { isShareLink } from "@/device/share-intake";

/** The share extension's link names no screen. ShareWatcher opens the review once it may. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isShareLink(path)) return path;
  return initial ? "/" : null;
}
