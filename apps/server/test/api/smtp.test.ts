import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { codeIn, ok } from "../support/client";
import { freePort } from "../support/postgres";
import { startTestServer } from "../support/server";

test("with SMTP down sign-in says so, and once it is up the mailed code works", async () => {
  const port = await freePort();
  const server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "hello@events.example" },
    swaps: { sendMail: undefined },
  });
  onTestFinished(server.stop);
  const email = "guest@example.com";
  const down = await server.anonymous.post("/auth/magic-link", { email });
  expect([down.status, down.body.error.code]).toEqual([503, "mail_failed"]);

  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, _, done) =>
      simpleParser(stream).then((mail) => done(void received.push(mail))),
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  onTestFinished(() => smtp.close());
  await ok(server.anonymous.post("/auth/magic-link", { email }));
  expect(received).toMatchObject([{ to: { text: email }, from: { text: "hello@events.example" } }]);
  const { profile } = await ok(
    server.anonymous.post("/auth/session", { email, code: codeIn(received[0].text) }),
  );
  expect(profile.email).toBe(email);
});
