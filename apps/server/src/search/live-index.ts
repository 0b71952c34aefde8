import type { Platform } from "../platform/platform";

export interface CatalogIndex {
  close(): Promise<void>;
}

export async function openCatalogIndex(_platform: Platform): Promise<CatalogIndex> {
  return { close: async () => {} };
}
