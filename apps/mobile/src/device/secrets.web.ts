import type { secrets as phoneSecrets } from "./secrets";

/** A browser has no keychain. Local storage is at least private to the origin. */
export const secrets: typeof phoneSecrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  erase: async (key) => localStorage.removeItem(key),
};
