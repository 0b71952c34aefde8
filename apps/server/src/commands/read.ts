import { Command } from "commander";

export const readCommand = new Command("read");
