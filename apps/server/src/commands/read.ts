import { CITY, READ_FIELDS } from "@city-events/core";
import type { EventCandidate, ReadOptions } from "@city-events/reader";
import { Command, InvalidArgumentError } from "commander";
import { readFile, stat } from "node:fs/promises";

function parseNow(text: string): Date {
  const now = new Date(text);
  if (/^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(now.getTime())) return now;
  throw new InvalidArgumentError("Give a time such as 2027-03-05T17:00:00Z.");
}

function parseZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError("Give a zone such as America/New_York.");
  }
}

const valuesOf = (event: EventCandidate) => ({
  ...Object.fromEntries(READ_FIELDS.map((field) => [field, event[field].value])),
  category: event.category,
  tags: event.tags,
});

const failed = (code: string, message: string) => ({ events: [], error: { code, message } });

async function readOne(file: string, options: ReadOptions) {
  const { LIMITS, read } = await import("@city-events/reader");
  const found = await stat(file).catch(() => null);
  if (!found?.isFile())
    return failed("missing", found ? "This is not a file." : "There is no such file.");
  if (found.size > LIMITS.imageBytes)
    return failed("too_large", `This file is larger than ${LIMITS.imageBytes / 2 ** 20} MB.`);
  try {
    const {
      events,
      problems: [problem],
    } = await read([{ bytes: await readFile(file) }], options);
    return problem ? failed(problem.code, problem.message) : { events };
  } catch (error) {
    return failed(
      "damaged",
      `This could not be read: ${error instanceof Error ? error.message : error}`,
    );
  }
}

export const readCommand = new Command("read")
  .description("Read events from images, web pages, calendars and text, one JSON line a file")
  .argument("<files...>")
  .option("--now <iso>", "the time from which dates are counted", parseNow)
  .option("--zone <iana>", "the zone of the times printed", parseZone, CITY.zone)
  .option("--details", "give each field's confidence, alternatives and origin")
  .action(async (files: string[], flags: { now?: Date; zone: string; details?: boolean }) => {
    const options = { now: flags.now ?? new Date(), zone: flags.zone };
    for (const file of files) {
      const result = await readOne(file, options);
      const events = flags.details ? result.events : result.events.map(valuesOf);
      console.log(JSON.stringify({ file, ...result, events }));
    }
  });
