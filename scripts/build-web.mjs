// Exports the app's web build to apps/mobile/dist, unless its sources are as they were last time.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const app = join(root, "apps/mobile");
const stampFile = join(app, "dist/.sources");

const SOURCES = [
  "package-lock.json",
  "packages/core/src",
  ...["src", "assets", "public", "app.config.ts", "metro.config.js", "babel.config.js"].map(
    (path) => `apps/mobile/${path}`,
  ),
];

function filesIn(path) {
  if (!existsSync(join(root, path))) return [];
  if (statSync(join(root, path)).isFile()) return /\.test\.tsx?$/.test(path) ? [] : [path];
  return readdirSync(join(root, path)).flatMap((name) => filesIn(`${path}/${name}`));
}

const hash = createHash("sha256");
for (const file of SOURCES.flatMap(filesIn).sort()) {
  hash.update(file).update(readFileSync(join(root, file)));
}
const stamp = hash.digest("hex");

if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== stamp) {
  console.error("Building the web app. The first build takes a few minutes.");
  const expo = createRequire(join(app, "package.json")).resolve("expo/bin/cli");
  const build = spawnSync(process.execPath, [expo, "export", "--platform", "web"], {
    cwd: app,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  if (build.status !== 0) {
    console.error(build.error ?? build.stdout + build.stderr);
    process.exit(1);
  }
  writeFileSync(stampFile, stamp);
}
