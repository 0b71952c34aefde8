import type { FlashListRef } from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";

/** A new search starts at the top, and the same one is where it was left on return from a detail. */
export function useListPlace<Item>(searchKey: string | undefined) {
  const list = useRef<FlashListRef<Item>>(null);
  const left = useRef<{ index: number; viewOffset: number }>(undefined);

  useEffect(() => {
    left.current = undefined;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  // On the web a covered screen has no size, so the list forgets its place. Phones keep it.
  useFocusEffect(
    useCallback(() => {
      const place = left.current;
      left.current = undefined;
      if (!place || Platform.OS !== "web") return;
      const frame = requestAnimationFrame(() =>
        setTimeout(() => void list.current?.scrollToIndex({ ...place, animated: false })),
      );
      return () => cancelAnimationFrame(frame);
    }, []),
  );

  const keepPlace = useCallback(() => {
    if (!list.current) return;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const top = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    left.current = { index, viewOffset: list.current.getAbsoluteLastScrollOffset() - top };
  }, []);

  return { list, keepPlace };
}
