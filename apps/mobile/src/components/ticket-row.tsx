import { formatEventStart, hasEnded, type Order } from "@city-events/core";
import { router } from "expo-router";
import { dotted } from "@/lib/card-facts";
import { now } from "@/lib/clock";
import { plural } from "@/lib/plural";
import { Row } from "./rows";

const STATUS_WORDS = {
  pending: "Pending",
  failed: "Failed",
  refunded: "Refunded",
  paid: undefined,
};

export function TicketRow({ order: { id, event, qty, status, is_test } }: { order: Order }) {
  return (
    <Row
      icon="ticket-outline"
      title={event.title}
      note={dotted(formatEventStart(event, now()), plural(qty, "ticket"), is_test && "Test")}
      value={STATUS_WORDS[status] ?? (hasEnded(event, now()) ? "Ended" : undefined)}
      onPress={() => router.push(`/ticket/${id}`)}
    />
  );
}
