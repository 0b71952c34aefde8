import { randomUUID } from "node:crypto";
import type { Account } from "./accounts";

export const WYNWOOD = { lat: 25.801, lng: -80.1994 };

/** Fills the catalog through the API, as an editor. A time with no offset is Miami's. */
export function seeder(editor: Account) {
  /** `neighborhood` takes a name. */
  async function venue({ neighborhood = "Wynwood", ...fields }: Record<string, any> = {}) {
    const { items } = await editor.call("GET", "/neighborhoods");
    return editor.call("POST", "/venues", {
      name: `Room ${randomUUID().slice(0, 6)}`,
      address: "100 NW 25th St, Miami, FL 33127",
      neighborhood_id: items.find(({ name }: any) => name === neighborhood).id,
      ...WYNWOOD,
      ...fields,
    });
  }

  async function event(fields: Record<string, any> = {}) {
    return editor.call("POST", "/events", {
      title: `Night ${randomUUID().slice(0, 6)}`,
      starts_at: "2027-03-03T20:00:00",
      ...fields,
      venue_id: fields.venue_id ?? (await venue()).id,
    });
  }

  return { venue, event };
}
