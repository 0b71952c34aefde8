import { ok } from "./client";

export async function makeFriends(one, other) {
  await ok(one.post("/friends", { user_id: other.id }));
  await ok(other.post(`/friends/${one.id}/accept`));
}
