export type Stage = "signed-out" | "new" | "ready";

/** Where to send someone at this stage who is on this top-level route, if they may not stay. */
export function detourFor(stage: Stage, route: string): "/welcome" | "/quiz" | "onward" | null {
  if (route === "sign-in") return null;
  if (stage === "signed-out") return route === "welcome" ? null : "/welcome";
  if (stage === "new") return route === "quiz" ? null : "/quiz";
  return route === "welcome" ? "onward" : null;
}
