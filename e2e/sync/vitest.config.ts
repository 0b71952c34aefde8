import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// The app's stores against the real server, with no browser.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("../../apps/mobile/src", import.meta.url)) } },
  test: { name: "sync", testTimeout: 240_000, hookTimeout: 120_000 },
});
