import { randomUUID } from "node:crypto";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createTransport } from "nodemailer";
import type { Config } from "./config";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUT_MS = 8000;

function throughSmtp(url: string, from: string): SendMail {
  const timeouts = {
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  const transport = createTransport({ url, ...timeouts });
  return async (mail) => void (await transport.sendMail({ from, ...mail }));
}

function intoFolder(folder: string): SendMail {
  return async (mail) => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const file = join(folder, `${Date.now()}-${randomUUID()}`);
    // Renamed into place, so that whoever watches the folder never reads half a file.
    await writeFile(file, JSON.stringify(mail), { mode: 0o600 });
    await rename(file, `${file}.json`);
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}`);
  };
}

export function createMailer({ smtpUrl, mailFrom, publicUrl, dataDir }: Config): SendMail {
  if (!smtpUrl) return intoFolder(join(dataDir, "mail"));
  const domain = publicUrl ? new URL(publicUrl).hostname : "localhost";
  return throughSmtp(smtpUrl, mailFrom ?? `City Events <no-reply@${domain}>`);
}
