import { render } from "../../../../packages/reader/test/support/render";
import { ok, type ApiClient } from "./client";

/** A plain flyer: its title large, then each other line. */
export const flyer = (title: string, ...lines: string[]) =>
  render({
    words: [
      { text: title, y: 320, size: 104 },
      ...lines.map((text, row) => ({ text, y: 660 + row * 120, size: 46 })),
    ],
  });

interface Shared {
  id?: string;
  images?: Uint8Array[];
  text?: string;
}

export function shareForm({ images = [], ...fields }: Shared) {
  const form = new FormData();
  for (const image of images) form.append("images", new Blob([new Uint8Array(image)]), "image");
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Polls as the app does, and gives the share once it is ready or has failed. */
export async function whenRead(user: ApiClient, id: string, onPoll?: (share: any) => void) {
  for (let after = 0; ;) {
    const share = await ok(user.get(`/shares/${id}?after=${after}`));
    onPoll?.(share);
    if (["ready", "failed"].includes(share.status)) return share;
    after = share.version;
  }
}

export const startShare = async (user: ApiClient, shared: Shared): Promise<string> =>
  (await ok(user.post("/shares", shareForm(shared)))).id;

export const share = async (user: ApiClient, shared: Shared) =>
  whenRead(user, await startShare(user, shared));

export const saveAll = (user: ApiClient, { id, drafts }, extra = {}) =>
  user.post(`/shares/${id}/save`, { drafts: drafts.map(({ id }) => ({ id })), ...extra });

/** An event that is typed in, with its one draft as the server then shows it. */
export async function typeIn(user: ApiClient, fields: object) {
  const { id } = await ok(user.post("/shares/blank", {}));
  const [blank] = (await ok(user.get(`/shares/${id}`))).drafts;
  const edit = (edits: object) => ok(user.patch(`/shares/${id}/drafts/${blank.id}`, edits));
  const save = (edits = {}) =>
    user.post(`/shares/${id}/save`, { drafts: [{ id: blank.id, ...edits }] });
  return { id, draft: await edit(fields), edit, save };
}

export async function favoriteIds(user: ApiClient, query = ""): Promise<string[]> {
  return (await ok(user.get(`/favorites${query}`))).items.map(({ target_id }) => target_id);
}
