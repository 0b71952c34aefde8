import type { SharedContent } from "@/lib/shared-content";

// A browser has no share sheet. Add event takes the same images, links and text.
export const isShareLink = (_url: string) => false;
export const watchShares = (_onShare: (content: SharedContent) => void) => () => {};
