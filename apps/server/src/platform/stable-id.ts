import { createHash } from "node:crypto";

/** A UUID that is always the same for the same text. */
export function stableId(identity: string): string {
  const hex = createHash("sha256").update(identity).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
