import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { runCommand, scratchFolder, serve } from "../support/process";

test("the command loads a file, undoes it, and gives way to a running server", async () => {
  const folder = scratchFolder();
  const [file, data] = [join(folder, "venues.csv"), join(folder, "data")];
  writeFileSync(file, "name,city\nSalt Cellar,Miami\nHarbor Room,Tampa\n");
  const run = (...args: string[]) => runCommand(["import", ...args, "--data", data]);

  const { code, output } = await run("venues", file);
  expect(code).toBe(0);
  expect(output).toMatch(/Row 3 refused: We're only in Miami.*\nVenues: 1 created/);
  expect((await run("undo", /import undo (\S+)/.exec(output)![1])).output).toContain("1 removed");

  const server = await serve([], { data });
  const refused = await run("venues", file).finally(server.stop);
  expect(refused).toEqual({ code: 1, output: expect.stringContaining("Editor tab") });
}, 240_000);
