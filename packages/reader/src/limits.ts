export const LIMITS = {
  imageBytes: 30 * 1024 * 1024,
  imagePixels: 150_000_000,
  /** HEIC, AVIF, GIF and progressive files cannot be shrunk as they are decoded. */
  wholeImagePixels: 50_000_000,
  /** Of plain text. Pages and calendars have limits of their own. */
  textCharacters: 100_000,
} as const;
