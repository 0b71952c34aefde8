import { Command } from "commander";

export const workCommand = new Command("work");
