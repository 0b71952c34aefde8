import { installWhatIsMissing, run } from "./install.mjs";

installWhatIsMissing();
run("node", ["scripts/build-web.mjs"]);
process.argv.splice(2, 0, "serve", "--demo");
await import("./cli.mjs");
