import { readFileSync } from "node:fs";

function expected(line: string): Record<string, string | null> {
  const [title, date = "", start, venue, extras = ""] = line
    .slice(2)
    .split("|")
    .map((part) => part.trim());
  const more = [...extras.matchAll(/([a-z_]+)=(.*?)(?= [a-z_]+=|$)/g)].map(([, field, value]) => [
    field,
    value,
  ]);
  return {
    title,
    date: date ? date.padStart(10, "2027-") : null,
    start: start || null,
    venue_name: venue || null,
    ...Object.fromEntries(more),
  };
}

export const MESSAGES = readFileSync(new URL("messages.txt", import.meta.url), "utf8")
  .replace(/^# .*\n/gm, "")
  .split("\n---\n")
  .map((block) => {
    const lines = block.trim().split("\n");
    return {
      text: lines.filter((line) => !line.startsWith("=>")).join("\n"),
      events: lines.filter((line) => line.startsWith("=>")).map(expected),
    };
  });
