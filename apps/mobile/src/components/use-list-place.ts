import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

/**
 * New content starts at the top, and the same content is where it was left on return from a detail.
 * On the web a covered screen has no size, so its list would lose its place and ask for every
 * page. There it is taken down meanwhile, and put back where it was.
 */
export function useListPlace<Item>(contentKey?: string) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<{ index: number; viewOffset: number }>(undefined);
  const isCovered = !useIsFocused() && Platform.OS === "web";

  useEffect(() => {
    place.current = undefined;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  function onScroll() {
    if (!list.current) return;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const top = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    place.current = { index, viewOffset: list.current.getAbsoluteLastScrollOffset() - top };
  }

  function onLoad() {
    if (place.current) void list.current?.scrollToIndex({ ...place.current, animated: false });
  }

  return { isCovered, listProps: { ref: list, onScroll, onLoad } };
}
