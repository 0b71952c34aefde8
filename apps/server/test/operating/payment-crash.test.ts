import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { apiClient, ok, WYNWOOD } from "../support/client";
import { buy, HOSTED } from "../support/payments";
import { EDITOR_EMAIL, scratchFolder, serve, until } from "../support/process";

/** Takes the money, notes it in a file, and never answers. */
const silentGateway = (ledger: string) => `
  import { appendFileSync, readFileSync } from "node:fs";
  const ledger = ${JSON.stringify(ledger)};
  export default {
    charge: ({ order_id }) => new Promise(() => appendFileSync(ledger, order_id + "\\n")),
    lookup: async (id) => (readFileSync(ledger, "utf8").includes(id) ? { status: "paid", payment_ref: "ref" } : null),
    refund: async () => {},
  };`;

test("kill -9 during a payment: after a restart the buyer has the ticket, and was charged once", async () => {
  const folder = scratchFolder();
  const [ledger, gateway] = [join(folder, "ledger"), join(folder, "gateway.mjs")];
  writeFileSync(gateway, silentGateway(ledger));
  const start = (data?: string) =>
    serve(["--no-reader", "--now", data ? "2027-03-05T12:05" : "2027-03-05T12:00"], {
      data,
      env: { PAYMENT_GATEWAY: gateway },
    });

  const first = await start();
  const [editor, buyer] = [await first.signIn(EDITOR_EMAIL), await first.signIn()];
  const venue = await ok(editor.post("/venues", { name: "Café Marea", ...WYNWOOD }));
  const event = await ok(
    editor.post("/events", {
      title: "Trivia",
      venue_id: venue.id,
      starts_at: "2027-03-06T20:00",
      ...HOSTED,
      capacity: 5,
    }),
  );
  const order = { id: crypto.randomUUID(), qty: 2 };
  const unanswered = buy(buyer, event, order).catch(() => "lost");
  await until("the charge", () => existsSync(ledger));
  await first.stop("SIGKILL");
  expect(await unanswered).toBe("lost");

  const second = await start(first.data);
  const again = apiClient(second.url, buyer.token);
  await until(
    "the order to settle",
    async () => (await ok(buy(again, event, order))).status === "paid",
  );
  expect((await ok(again.get(`/orders/${order.id}`))).ticket_code).toEqual(expect.any(String));
  expect((await ok(again.get(`/events/${event.id}`))).sold).toBe(2);
  expect(readFileSync(ledger, "utf8")).toBe(`${order.id}\n`);
  await second.stop();
});
