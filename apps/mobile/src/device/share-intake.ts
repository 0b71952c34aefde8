import { File, Paths } from "expo-file-system";
import { addEventListener, getInitialURL } from "expo-linking";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import { NOTHING_SHARED, type SharedContent } from "@/lib/shared-content";

/** The native module's event. Its own parser drops the files of a share that also has text. */
interface NativeShare {
  text?: string | null;
  weburls?: { url: string }[];
  files?: { path?: string; contentUri?: string; mimeType?: string; fileSize?: string | number }[];
}

/** iOS sends no event for an empty share, so silence for this long means one. */
const SILENCE_MS = 1500;

export const isShareLink = (url: string) => url.includes(`dataUrl=${getShareExtensionKey()}`);

/** The text that came with the images, which config/with-share-caption.js leaves in a file. */
function takeCaption(): string {
  const [folder = Paths.cache] = Object.values(Paths.appleSharedContainers);
  const file = new File(folder, "share-caption.txt");
  if (!file.exists) return "";
  const caption = file.textSync();
  file.delete();
  return caption;
}

function contentOf(value: string | NativeShare): SharedContent {
  const share: NativeShare = typeof value === "string" ? JSON.parse(value) : value;
  const images = (share.files ?? []).flatMap(({ contentUri, path, mimeType }) =>
    mimeType?.startsWith("image/") ? (contentUri ?? path ?? []) : [],
  );
  const texts = [share.text, takeCaption(), ...(share.weburls ?? []).map(({ url }) => url)];
  const sizes = share.files?.map(({ fileSize }) => fileSize).join();
  return { images, sizes, text: [...new Set(texts)].join("\n").trim() };
}

/** Reports each share from the system's sheet, the one that launched the app included. */
export function watchShares(onShare: (content: SharedContent) => void): () => void {
  const native = ShareIntentModule;
  if (!native) return () => {};
  let silence: ReturnType<typeof setTimeout> | undefined;
  let lastLink: string | undefined;

  function deliver(content: SharedContent) {
    clearTimeout(silence);
    void native?.clearShareIntent(getShareExtensionKey());
    onShare(content);
  }
  function onLink(url: string | null) {
    if (!url || !isShareLink(url) || url === lastLink) return;
    lastLink = url;
    silence = setTimeout(() => onShare(NOTHING_SHARED), SILENCE_MS);
    void native?.getShareIntent(url);
  }
  function askAndroid() {
    if (Platform.OS === "android") void native?.getShareIntent("");
  }

  const listeners = [
    native.addListener("onChange", ({ value }) => deliver(contentOf(value))),
    native.addListener("onError", () => deliver(contentOf({}))),
    addEventListener("url", ({ url }) => onLink(url)),
    AppState.addEventListener("change", (state) => state === "active" && askAndroid()),
  ];
  void getInitialURL().then(onLink);
  askAndroid();
  return () => {
    clearTimeout(silence);
    for (const listener of listeners) listener.remove();
  };
}
