import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const EDITOR_EMAIL = "editor@example.com";
/** A Wednesday, 18:00 in Miami. */
export const NOW = "2027-03-03T18:00:00-05:00";

export interface ServerOptions {
  now?: string;
  flags?: string[];
  env?: Record<string, string>;
}

export interface SignInMail {
  link: string;
  token: string;
  code: string;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

async function until<T>(what: string, look: () => Promise<T | undefined | false>): Promise<T> {
  for (const deadline = Date.now() + 100_000; Date.now() < deadline; await sleep(50)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** The real `serve --memory`, in a process and a time zone of its own. */
export async function startServer({ now = NOW, flags = [], env = {} }: ServerOptions = {}) {
  const data = await mkdtemp(join(tmpdir(), "city-events-e2e-"));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const args = ["--memory", "--test-payments", "--now", now, "--port", `${port}`, "--data", data];
  const child = spawn(process.execPath, ["scripts/cli.mjs", "serve", ...args, ...flags], {
    cwd: ROOT,
    env: {
      PATH: process.env.PATH,
      TZ: "Asia/Tokyo",
      EDITOR_EMAILS: EDITOR_EMAIL,
      FETCH_ONLY: `127.0.0.1:${port}`,
      RATE_LIMITS: "off",
      ...env,
    },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const exited = once(child, "exit");

  await until("the server", async () => {
    if (child.exitCode !== null) throw new Error(`The server stopped:\n${output}`);
    return (await fetch(`${url}/api/health`).catch(() => undefined))?.ok;
  });

  /** Takes a mail out of the folder, so that each is read once. */
  async function takeMail(to: string): Promise<SignInMail | undefined> {
    const folder = join(data, "mail");
    for (const name of await readdir(folder).catch(() => [])) {
      if (!name.endsWith(".json")) continue;
      const mail = await readFile(join(folder, name), "utf8")
        .then(JSON.parse)
        .catch(() => null);
      if (mail?.to !== to) continue;
      await rm(join(folder, name));
      const link = /https?:\S+token=\S+/.exec(mail.text)![0];
      const code = /\b\d{6}\b/.exec(mail.text.replace(link, ""))![0];
      return { link, code, token: new URL(link).searchParams.get("token")! };
    }
  }

  return {
    url,
    output: () => output,
    nextMail: (to: string) => until(`a mail to ${to}`, () => takeMail(to)),
    async stop() {
      child.kill();
      await exited;
      await rm(data, { recursive: true, force: true });
    },
  };
}
