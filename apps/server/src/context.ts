import { appleKeys, type AppleKeys } from "./auth/apple";
import { openViewers, type Viewers } from "./auth/viewers";
import type { Chore as AnyChore } from "./platform/chores";
import { createMailer, type SendMail } from "./platform/mail";
import type { Platform } from "./platform/platform";
import { createLimiter, type Limiter } from "./platform/rate-limit";
import { openCatalogIndex, type CatalogIndex } from "./search/live-index";
import { openShareDesk, type ShareDesk } from "./shares/desk";
import { loadPaymentGateway, type PaymentGateway } from "./tickets/gateway";

/** Everything that the API depends on, built once. Tests swap any of it. */
export interface Context extends Platform {
  /** Where users reach this server. It comes from the settings, never from a request. */
  origin: string;
  sendMail: SendMail;
  limit: Limiter;
  viewers: Viewers;
  appleKeys: AppleKeys;
  catalogIndex: CatalogIndex;
  shareDesk: ShareDesk;
  payments: PaymentGateway | null;
}

export type Chore = AnyChore<Context>;

export async function openContext(
  platform: Platform,
  origin: string,
  swaps: Partial<Context> = {},
): Promise<Context> {
  const { config, db, now } = platform;
  return {
    ...platform,
    origin,
    sendMail: swaps.sendMail ?? createMailer(config),
    limit: swaps.limit ?? (config.rateLimits ? createLimiter(db, now) : async () => {}),
    appleKeys: swaps.appleKeys ?? appleKeys(),
    payments: swaps.payments ?? (await loadPaymentGateway(platform)),
    viewers: swaps.viewers ?? (await openViewers(platform)),
    catalogIndex: swaps.catalogIndex ?? (await openCatalogIndex(platform)),
    shareDesk: swaps.shareDesk ?? (await openShareDesk(platform)),
  };
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.shareDesk.close();
  await ctx.catalogIndex.close();
}
