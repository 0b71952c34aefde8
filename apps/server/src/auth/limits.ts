import type { RateLimit } from "../platform/rate-limit";

/** A whole bar can share one address, so those limits are wide. */
export const SIGN_IN_LIMITS = {
  mailsByEmail: { what: "sign-in emails", most: 10, minutes: 15 },
  mailsByAddress: { what: "sign-in emails from this network", most: 600, minutes: 60 },
  codesByEmail: {
    what: "codes tried; the link in the email still works",
    most: 30,
    minutes: 24 * 60,
  },
  triesByAddress: { what: "sign-ins from this network", most: 1200, minutes: 60 },
} satisfies Record<string, RateLimit>;
