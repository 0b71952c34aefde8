import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { readConfig } from "../../src/platform/config";
import { loadPaymentGateway } from "../../src/tickets/gateway";
import { scratchFolder } from "../support/process";

const WHOLE = "export default { name: 'ours', charge() {}, lookup() {}, refund() {} };";

function load(source: string | null, flags = {}) {
  const path = join(scratchFolder(), "gateway.mjs");
  if (source) writeFileSync(path, source);
  return loadPaymentGateway({ config: readConfig(flags, { PAYMENT_GATEWAY: path }) } as any);
}

test("the operator's module is loaded, unless test payments are asked for", async () => {
  expect(await load(WHOLE)).toMatchObject({ name: "ours" });
  expect(await load(WHOLE, { demo: true })).toMatchObject({ test: true });
});

test("a module that is missing, incomplete or bound to lose orders stops start-up", async () => {
  await expect(load(null)).rejects.toThrow("PAYMENT_GATEWAY: cannot load");
  await expect(load("export default { charge() {} };")).rejects.toThrow("charge, lookup, refund");
  await expect(load(WHOLE, { memory: true })).rejects.toThrow("--memory");
});
