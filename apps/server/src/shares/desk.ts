import type { Platform } from "../platform/platform";

export interface ShareDesk {
  close(): Promise<void>;
}

export async function openShareDesk(_platform: Platform): Promise<ShareDesk> {
  return { close: async () => {} };
}
