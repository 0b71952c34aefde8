import { followServerClock } from "@/lib/clock";
import { createApi } from "./client";
import { ORIGIN } from "./origin";

export type { Api, CallOptions } from "./client";
export * from "./errors";
export { ORIGIN };

/** The stores fill this in, so that this layer need not know them. */
export const apiWiring = {
  token: (): string | null => null,
  onTokenRefused: () => {},
  onReachable: (_reachable: boolean) => {},
};

export const api = createApi({
  origin: ORIGIN,
  token: () => apiWiring.token(),
  onUnreachable: () => apiWiring.onReachable(false),
  onAnswer(response, token) {
    followServerClock(response.headers.get("date"));
    apiWiring.onReachable(true);
    // A late answer to an earlier session must not end this one.
    if (response.status === 401 && token && token === apiWiring.token()) apiWiring.onTokenRefused();
  },
});

/** For expo-image. The token goes only to our own server, and only for a private image. */
export function imageSource(url: string, { isPrivate = false } = {}) {
  if (!url.startsWith("/")) return { uri: url };
  const token = isPrivate && apiWiring.token();
  return { uri: ORIGIN + url, headers: token ? { authorization: `Bearer ${token}` } : undefined };
}
