import { execFileSync } from "node:child_process";
import { ROOT } from "./server";

export default function buildApp() {
  execFileSync(process.execPath, ["scripts/build-web.mjs"], { cwd: ROOT, stdio: "inherit" });
}
