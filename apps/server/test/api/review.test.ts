import { afterAll, beforeAll, expect, test } from "vitest";
import { ok } from "../support/client";
import { startTestServer, WYNWOOD, type TestServer, type TestUser } from "../support/server";
import { favoriteIds, typeIn } from "../support/shares";

let server: TestServer;
let editor: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.editor();
});
afterAll(() => server.stop());

async function addPending(fields: object, user?: TestUser) {
  const creator = user ?? (await server.signIn());
  const typed = await typeIn(creator, {
    title: "Cumbia Club",
    starts_at: "2027-03-12T21:00",
    ...fields,
  });
  const [id] = (await ok(typed.save())).created;
  return { creator, id, typed };
}

const decide = (id: string, decision: string, body?: object) =>
  editor.post(`/editor/events/${id}/${decision}`, body);
const pending = (id: string) => ok(editor.get(`/editor/events/${id}`));
const pointsOf = async (user: TestUser) => (await ok(user.get("/profile"))).points;
const newVenue = async () => ({ venue_id: (await server.addVenue()).id });

test("approval makes an event public and pays 20 points once", async () => {
  const { creator, id } = await addPending(await newVenue());
  const stranger = await server.signIn();
  expect((await creator.post(`/editor/events/${id}/approve`)).status).toBe(403);
  expect((await stranger.get(`/events/${id}`)).status).toBe(404);
  expect(await pending(id)).toMatchObject({ added_by: { id: creator.id }, needs_placing: false });

  await Promise.all([ok(decide(id, "approve")), ok(decide(id, "approve"))]);
  expect((await ok(stranger.get(`/events/${id}`))).status).toBe("live");
  expect(await pointsOf(creator)).toBe(20);
  expect((await decide(id, "reject", { reason: "Too late" })).status).toBe(409);
});

test("an editor earns nothing for approving their own", async () => {
  const { id } = await addPending(await newVenue(), editor);
  await ok(decide(id, "approve"));
  expect(await pointsOf(editor)).toBe(0);
});

test("two people's copies at a new venue stay private, and merge when one is approved", async () => {
  const first = await addPending({ venue_name: "Casa Luna" });
  const second = await addPending({
    title: "CUMBIA CLUB!",
    venue_name: "Cása Luna",
    starts_at: "2027-03-12T22:00",
  });
  const nextWeek = await addPending({ venue_name: "Casa Luna", starts_at: "2027-03-19T21:00" });
  const collection = await ok(second.creator.post("/collections", { name: "Plans" }));
  const favorite = { target_type: "event", target_id: second.id, collection_id: collection.id };
  await ok(second.creator.post("/favorites", favorite));
  expect((await first.creator.get(`/events/${second.id}`)).status).toBe(404);

  const queued = await pending(first.id);
  expect(queued).toMatchObject({
    needs_placing: true,
    duplicates: [{ kind: "same", event: { id: second.id } }],
  });
  expect((await decide(first.id, "approve")).body.error.code).toBe("venue_not_placed");
  await ok(editor.patch(`/venues/${queued.venue_id}`, WYNWOOD));
  expect(await ok(decide(first.id, "approve"))).toEqual({
    event_id: first.id,
    merged: [second.id],
  });

  const upcoming = await ok(second.creator.get(`/events?venue_id=${queued.venue_id}`));
  expect(upcoming.items.map(({ id }) => id)).toEqual([first.id]);
  expect(await favoriteIds(second.creator, `?collection_id=${collection.id}`)).toEqual([first.id]);
  expect([await pointsOf(first.creator), await pointsOf(second.creator)]).toEqual([20, 0]);
  expect(await pending(nextWeek.id)).toMatchObject({
    venue_id: queued.venue_id,
    needs_placing: false,
  });

  await ok(second.typed.save());
  expect(await favoriteIds(second.creator)).toEqual([first.id]);
});

test("an event and venue that went live meanwhile take in the pending copy", async () => {
  const { creator, id } = await addPending({ venue_name: "Dock Nine" });
  const venue = await server.addVenue({ name: "Dock Nine" });
  const live = await server.addEvent({
    title: "Cumbia Club",
    venue_id: venue.id,
    starts_at: "2027-03-12T20:00",
  });
  expect(await pending(id)).toMatchObject({
    needs_placing: false,
    duplicates: [{ event: { id: live.id } }],
  });
  expect(await ok(decide(id, "approve"))).toEqual({ event_id: live.id, merged: [id] });
  expect([await favoriteIds(creator), await pointsOf(creator)]).toEqual([[live.id], 0]);
});

test("an editor merges a possible duplicate, only into a live event", async () => {
  const live = await server.addEvent({ title: "Friday Social", starts_at: "2027-03-12T21:00" });
  const { creator, id } = await addPending({ venue_id: live.venue_id });
  await ok(creator.post("/attendance", { event_id: id, state: "going" }));
  expect((await pending(id)).duplicates).toMatchObject([{ kind: "possible" }]);
  expect((await decide(id, "merge", { into: id })).status).toBe(409);
  await ok(decide(id, "merge", { into: live.id }));
  expect(await favoriteIds(creator)).toEqual([live.id]);
  expect((await ok(creator.get(`/events/${live.id}`))).attendance).toBe("going");
  expect((await editor.get(`/events/${id}`)).status).toBe(404);
});

test("a rejected event stays private, with the reason for its creator", async () => {
  const { creator, id } = await addPending({ venue_name: "My Backyard" });
  const { venue_id } = await pending(id);
  expect((await decide(id, "reject", { reason: " " })).status).toBe(400);
  await ok(decide(id, "reject", { reason: "A private party" }));
  expect(await ok(creator.get(`/events/${id}`))).toMatchObject({
    status: "removed",
    rejection: "A private party",
  });
  const stranger = await server.signIn();
  for (const path of [`/events/${id}`, `/venues/${venue_id}`])
    expect((await stranger.get(path)).status).toBe(404);
  expect((await decide(id, "approve")).status).toBe(409);
  expect(await pointsOf(creator)).toBe(0);
});

test("the queue pages through every pending event, the longest waiting first", async () => {
  const added: string[] = [];
  for (const hour of [13, 14, 15]) {
    server.setNow(`2027-03-05T${hour}:00:00-05:00`);
    added.push((await addPending(await newVenue())).id);
  }
  const seen: string[] = [];
  let page: any = { next_cursor: "" };
  while (page.next_cursor !== null) {
    page = await ok(editor.get(`/editor/events?limit=2&cursor=${page.next_cursor}`));
    seen.push(...page.items.map(({ id }) => id));
  }
  expect(seen).toHaveLength(page.total);
  expect(seen.slice(-3)).toEqual(added);
});
