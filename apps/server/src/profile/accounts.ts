import { foldedWords } from "@city-events/core";
import { randomInt } from "node:crypto";
import type { Db } from "../platform/database/db";
import type { Platform } from "../platform/platform";
import { findByApple, findByEmail, insertProfile, updateProfile } from "./queries";

export interface Identity {
  /** Only an address that was proved to be theirs. */
  email: string | null;
  apple_subject?: string;
  display_name?: string;
}

/** The first word only: a whole mailbox name would give the address away to anyone who searches. */
function firstName({ email, display_name }: Identity): string {
  const [word = ""] = foldedWords(display_name || (email?.split("@")[0] ?? ""));
  return /^[a-z]{2,12}/.exec(word)?.[0] ?? "guest";
}

export async function findOrCreateAccount({ config, now }: Platform, db: Db, identity: Identity) {
  const { email, apple_subject } = identity;
  const name = firstName(identity);
  for (let numbers = 10_000; ; numbers *= 10) {
    const known = apple_subject && (await findByApple(db, apple_subject));
    if (known) return known;
    const sameEmail = email && (await findByEmail(db, email));
    if (sameEmail)
      return apple_subject ? updateProfile(db, sameEmail.id, { apple_subject }) : sameEmail;
    const created = await insertProfile(db, {
      email,
      apple_subject,
      handle: `${name}${randomInt(numbers / 10, numbers)}`,
      display_name: identity.display_name || name.charAt(0).toUpperCase() + name.slice(1),
      role: email && config.editorEmails.includes(email) ? "editor" : "user",
      created_at: now(),
    });
    if (created) return created;
  }
}
