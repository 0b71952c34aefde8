#!/usr/bin/env node
import { Command } from "commander";
import { backupCommand, restoreCommand } from "./commands/backup";
import { importCommand } from "./commands/import";
import { readCommand } from "./commands/read";
import { serveCommand } from "./commands/serve";
import { workCommand } from "./commands/work";
import { OperatorError } from "./platform/errors";

const program = new Command("city-events").description("The City Events server and its tools");
for (const command of [
  serveCommand,
  importCommand,
  readCommand,
  workCommand,
  backupCommand,
  restoreCommand,
])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
