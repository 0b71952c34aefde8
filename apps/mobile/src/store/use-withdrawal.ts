import { plural } from "@/lib/plural";
import { confirm, type Question } from "./overlays";
import { toasts } from "./toasts";
import { useAction } from "./use-action";

interface Withdrawal extends Question {
  send: () => Promise<{ orders_refunded: number }>;
  done: string;
}

/** An editor's cancelling or removing: it asks first, and then says what was refunded. */
export function useWithdrawal(onChanged: () => void) {
  return useAction(async ({ send, done, ...question }: Withdrawal) => {
    if (!(await confirm({ ...question, cancelLabel: "Keep it", destructive: true }))) return;
    const { orders_refunded: count } = await send();
    toasts.show(count ? `${done}. ${plural(count, "order")} will be refunded.` : done);
    onChanged();
  });
}
