import { codeIn, tokenIn } from "../../apps/server/test/support/client";
import { serve, until } from "../../apps/server/test/support/process";

export { EDITOR_EMAIL, ROOT } from "../../apps/server/test/support/process";

/** A Wednesday, 18:00 in Miami. */
export const NOW = "2027-03-03T18:00:00-05:00";

export interface ServerOptions {
  now?: string;
  flags?: string[];
  env?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real `serve --memory`, in a process and a time zone of its own. */
export async function startServer({ now = NOW, flags = [], env }: ServerOptions = {}) {
  const server = await serve(["--memory", "--test-payments", "--now", now, ...flags], { env });

  async function nextMail(to: string) {
    const text = await until(`a mail to ${to}`, () => server.takeMail(to));
    return { link: /https?:\S+token=\S+/.exec(text)![0], token: tokenIn(text), code: codeIn(text) };
  }
  return { ...server, nextMail };
}
