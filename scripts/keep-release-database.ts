// Run once for each release. It keeps a database and a backup that every later release must open.
import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { liveIn } from "../apps/server/test/support/lived-in";
import { ROOT, runCommand, serve } from "../apps/server/test/support/process";
import manifest from "../package.json";

const folder = join(ROOT, "apps/server/test/fixtures/releases", manifest.version);
mkdirSync(folder, { recursive: true });

const server = await serve(["--test-payments", "--now", "2027-03-05T12:00"]);
await liveIn(server);
await server.stop();
const { code, output } = await runCommand([
  "backup",
  join(folder, "city.backup"),
  "--data",
  server.data,
]);
if (code !== 0) throw new Error(output);
execFileSync("tar", ["-cJf", join(folder, "embedded.tar.xz"), "-C", server.data, "database"]);
