import type { Platform } from "../platform/platform";

export type PaymentGateway = object;

export async function loadPaymentGateway(_platform: Platform): Promise<PaymentGateway | null> {
  return null;
}
