// The city-events command, run from its TypeScript source.
import { installWhatIsMissing } from "./install.mjs";

installWhatIsMissing();
// npm moves to the project's root, but the paths that were typed start where the user is.
process.chdir(process.env.INIT_CWD ?? ".");
(await import("tsx/esm/api")).register();
await import("../apps/server/src/cli.ts");
