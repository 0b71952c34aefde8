import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { ok } from "../support/client";
import { startTestServer, type TestServer, type TestUser } from "../support/server";
import { favoriteIds, saveAll, share, typeIn } from "../support/shares";

const LINK = "https://tickets.example/e/123";
const night = { title: "Noche de Salsa", date: "2027-03-12", start: "21:00" };

let server: TestServer;
let user: TestUser;
let marea, upstairs, live;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.signIn();
  const address = "1500 SW 8th St, Miami, FL 33135";
  marea = await server.addVenue({ name: "Café Marea", aliases: ["El Mareíto"], address });
  upstairs = await server.addVenue({ name: "The Attic", address });
  await server.addVenue({ name: "Salt Cellar", address: "88 NW 24th St, Miami" });
  live = await server.addEvent({
    title: night.title,
    venue_id: marea.id,
    starts_at: "2027-03-12T21:00",
    ticket_url: LINK,
  });
});
afterAll(() => server.stop());

describe("pairs", () => {
  test.each([
    ["another source's spelling", { title: "NOCHE DE SALSA!", venue_name: "Cafe Marea" }, "same"],
    ["OCR slips", { title: "N0che de Sa1sa", venue_name: "CAFE MARFA" }, "same"],
    ["added support acts", { title: "Noche de Salsa with DJ Coco" }, "same"],
    ["the venue's alias", { venue_name: "El Mareito" }, "same"],
    ["doors two hours earlier", { start: "19:00" }, "same"],
    [
      "another title and the same link",
      { title: "Friday Social", ticket_url: `${LINK}?utm_source=x` },
      "same",
    ],
    ["another act that night", { title: "Noche de Trivia" }, "possible"],
    ["the same day with no time", { start: null }, "possible"],
    ["the early show", { start: "18:59" }, undefined],
    ["the next week", { date: "2027-03-19" }, undefined],
    ["the next week with the same link", { date: "2027-03-19", ticket_url: LINK }, undefined],
    ["the night before", { date: "2027-03-11" }, undefined],
    [
      "the other room at that address",
      { venue_name: "The Attic", address: "1500 SW 8 Street" },
      undefined,
    ],
    [
      "a new room at that address",
      { venue_name: "Blue Basement", address: "1500 SW 8 Street" },
      undefined,
    ],
    [
      "only the address that two rooms share",
      { venue_name: null, address: "1500 SW 8th St" },
      undefined,
    ],
    ["a namesake in another city", { address: "12 Main St, Tampa, FL" }, undefined],
  ])("%s", async (_, fields, kind) => {
    const { draft } = await typeIn(user, { ...night, venue_name: "Café Marea", ...fields });
    expect(draft.match?.kind).toBe(kind);
    expect(draft.matches_event_id).toBe(kind === "same" ? live.id : null);
  });

  test('the user decides on "Possibly the same", and only among real candidates', async () => {
    const fields = { ...night, title: "Friday Social", venue_id: marea.id };
    const agreeing = await typeIn(await server.signIn(), fields);
    expect(await ok(agreeing.save({ same_as: live.id }))).toMatchObject({
      created: [],
      matched: [live.id],
    });
    const differing = await typeIn(await server.signIn(), fields);
    expect((await ok(differing.save())).created).toHaveLength(1);
    const elsewhere = await typeIn(await server.signIn(), { ...fields, venue_id: upstairs.id });
    expect((await ok(elsewhere.save({ same_as: live.id }))).matched).toEqual([]);
  });

  test("the match is checked again on save", async () => {
    const typed = await typeIn(user, { ...night, date: "2027-04-02", venue_id: marea.id });
    expect(typed.draft.match).toBeNull();
    const added = await server.addEvent({
      title: night.title,
      venue_id: marea.id,
      starts_at: "2027-04-02T22:00",
    });
    expect(await ok(typed.save())).toMatchObject({ created: [], matched: [added.id] });
  });

  test("a pending event and its new venue match for their creator alone", async () => {
    const fields = { ...night, venue_name: "Casa Luna" };
    const [eventId] = (await ok((await typeIn(user, fields)).save())).created;
    const again = await typeIn(user, fields);
    expect(again.draft.matches_event_id).toBe(eventId);
    const stranger = await server.signIn();
    expect((await typeIn(stranger, fields)).draft).toMatchObject({ venue_id: null, match: null });
    const picked = await typeIn(stranger, { ...night, venue_id: again.draft.venue_id });
    expect(picked.draft.venue_name).toBeNull();
    expect((await picked.save()).status).toBe(404);
    expect((await ok(stranger.get("/venue-suggestions?q=casa"))).items).toEqual([]);
  });
});

describe("edits", () => {
  test("they are stored, and an end before the start is on the next day", async () => {
    const typed = await typeIn(user, { ...night, end: "02:00" });
    await typed.edit({ price_text: " $15 " });
    expect((await ok(user.get(`/shares/${typed.id}`))).drafts).toMatchObject([
      { ...night, price_text: "$15", ends_at: "2027-03-13T07:00:00.000Z", is_past: false },
    ]);
    expect((await typed.edit({ date: "2027-03-01" })).is_past).toBe(true);
    const festival = await typed.edit({
      starts_at: "2027-03-20T12:00",
      ends_at: "2027-03-22T18:00",
    });
    expect(festival).toMatchObject({ date: "2027-03-20", end_date: "2027-03-22", end: "18:00" });
  });

  test("a whole draft sent back with one field changed takes that change", async () => {
    const { draft, edit } = await typeIn(user, { ...night, venue_id: marea.id });
    expect(await edit({ ...draft, starts_at: "2027-03-13T20:00" })).toMatchObject({
      date: "2027-03-13",
      start: "20:00",
    });
    const moved = await edit({ ...(await edit({})), venue_name: "salt cellar" });
    expect(moved).toMatchObject({ venue_name: "Salt Cellar", address: "88 NW 24th St, Miami" });
    expect(await edit({ ...moved, start: "22:00" })).toMatchObject({ start: "22:00" });
  });

  test.each([
    [{ title: "" }, 400, "Enter a title."],
    [{ start: null }, 400, "Choose a start time."],
    [{ venue_name: null }, 400, "Choose a venue."],
    [{ end_date: "2027-03-01" }, 400, "The end must come after the start."],
    [
      { address: "100 Las Olas Blvd, Fort Lauderdale, FL 33301" },
      409,
      "We're only in Miami for now.",
    ],
  ])("%j cannot be saved", async (fields, status, message) => {
    const typed = await typeIn(user, { ...night, venue_name: "Nowhere Bar", ...fields });
    expect(typed.draft.obstacle.message).toBe(message);
    expect(await typed.save()).toMatchObject({ status, body: { error: { message } } });
  });

  test("one refused draft loses neither the others nor its own edits", async () => {
    const saver = await server.signIn();
    const text =
      "March 20, 8 PM - Bolero Hour at Salt Cellar\nMarch 27, 9 PM - Cumbia Club at Salt Cellar";
    const read = await share(saver, { text });
    const [first, second] = read.drafts;
    const away = { id: first.id, venue_name: "Far Bar", address: "1 Main St, Orlando, FL 32801" };
    const partly = await ok(
      saver.post(`/shares/${read.id}/save`, { drafts: [away, { id: second.id }] }),
    );
    expect(partly.refused).toMatchObject([{ draft_id: first.id, code: "outside_city" }]);
    expect(await favoriteIds(saver)).toEqual(partly.created);
    expect((await ok(saver.get(`/shares/${read.id}`))).drafts).toMatchObject([
      { venue_name: "Far Bar", saved_event_id: null },
      { saved_event_id: partly.created[0] },
    ]);
    await ok(saver.patch(`/shares/${read.id}/drafts/${first.id}`, { venue_id: marea.id }));
    expect((await ok(saveAll(saver, read))).created).toHaveLength(2);
    expect(await favoriteIds(saver)).toHaveLength(2);
  });

  test("another's collection or share saves nothing", async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const collection = await ok(other.post("/collections", { name: "Mine" }));
    const { id, draft } = await typeIn(owner, { ...night, venue_id: upstairs.id });
    const read = { id, drafts: [draft] };
    expect((await saveAll(owner, read, { collection_id: collection.id })).status).toBe(404);
    expect((await saveAll(other, read)).status).toBe(404);
    expect((await saveAll(owner, { id, drafts: [{ id: "9-9" }] })).status).toBe(404);
    expect([await favoriteIds(owner), await favoriteIds(other)]).toEqual([[], []]);
  });
});

test.each([
  ["cafe", ["Café Marea"]],
  ["mareito", ["Café Marea"]],
  ["1500 sw", ["Café Marea", "The Attic"]],
  ["Salt Celar", ["Salt Cellar"]],
  ["zzz", []],
])("venue suggestions for %j", async (text, names) => {
  const { items } = await ok(user.get(`/venue-suggestions?q=${encodeURIComponent(text)}`));
  expect(items.map(({ name }) => name)).toEqual(names);
});
