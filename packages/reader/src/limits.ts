export const LIMITS = {
  imageBytes: 30 * 1024 * 1024,
  imagePixels: 64_000_000,
  /** Of plain text. Pages and calendars have limits of their own. */
  textCharacters: 100_000,
} as const;
