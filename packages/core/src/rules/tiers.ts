const TIER_STARTS = [0, 100, 300, 700, 1500];

export const POINTS = { checkin: 10, event_added: 20, correction_accepted: 5 } as const;
export type PointReason = keyof typeof POINTS;

export interface TierProgress {
  tier: number;
  from: number;
  /** Null in the top tier. */
  next: number | null;
  /** From 0 to 1, within the tier. */
  progress: number;
}

export const TIERS = TIER_STARTS.map((from, index) => ({
  tier: index + 1,
  from,
  next: TIER_STARTS[index + 1] ?? null,
}));

export function tierProgress(points: number): TierProgress {
  const tier = Math.max(1, TIER_STARTS.filter((start) => start <= points).length);
  const [from = 0, next = null] = TIER_STARTS.slice(tier - 1);
  return {
    tier,
    from,
    next,
    progress: next === null ? 1 : Math.max(0, points - from) / (next - from),
  };
}
