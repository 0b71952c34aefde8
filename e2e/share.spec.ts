import { flyer } from "../apps/server/test/support/shares";
import { startSite } from "../apps/server/test/support/site";
import { drafts, field, gather, pickImages, share } from "./support/sharing";
import { button, cards, cutOff, expect, openTab, test as base } from "./support/test";

const html = (title: string, when: string) =>
  `<html><head><title>${title}</title></head><body><h1>${title}</h1><p>${when}</p>
   <p>Salt Cellar, 100 NW 25th St, Miami</p><p>General admission $15</p></body></html>`;

const test = base.extend<object, { site: Awaited<ReturnType<typeof startSite>>; cellar: any }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => {
      const site = await startSite({
        "/vinyl": html("Vinyl Sundays", "Sunday, March 14, 2027 at 8:00 PM"),
        "/boat": html("Boat Show Gala", "Saturday, April 10, 2027 at 7:00 PM"),
        "/walled": (_, response) => response.writeHead(403).end(),
      });
      await provide(site);
      site.stop();
    },
    { scope: "worker" },
  ],
  serverOptions: [
    ({ site }, provide) => provide({ env: { FETCH_ONLY: site.host } }),
    { scope: "worker" },
  ],
  cellar: [
    async ({ seed }, provide) => provide(await seed.venue({ name: "Salt Cellar" })),
    { scope: "worker", auto: true },
  ],
});

const atCellar = (title: string, date: string, time = "10 PM") =>
  flyer(title, date, time, "Salt Cellar");
const favorites = async (user, query = "") =>
  (await user.call("GET", `/favorites${query}`)).items.map(({ item }) => item);

test("a clear flyer is saved with one tap on its review", async ({ page, signIn, cellar }) => {
  const user = await signIn(page);
  await share(page, { images: [await atCellar("Cumbia Club", "Friday March 5")] });
  await expect(field(page, "Title")).toHaveValue("Cumbia Club");
  await expect(field(page, "Date")).toHaveValue("2027-03-05");
  await expect(field(page, "Starts")).toHaveValue("22:00");
  await button(page, "Open the poster").click();
  await expect(page.getByAltText("The poster at full size")).toBeVisible();
  await button(page, "Close the poster").click();

  await button(page, "Save").dblclick();
  await expect(cards(page)).toHaveText([/Cumbia Club.*Pending/]);
  await expect(cards(page).locator("img")).toHaveJSProperty("naturalWidth", 1080);
  expect(await favorites(user)).toMatchObject([
    { starts_at: "2027-03-06T03:00:00.000Z", venue: { id: cellar.id } },
  ]);
});

test("check 9: of three flyers one matches, and all three are saved", async ({
  page,
  signIn,
  seed,
  cellar,
}) => {
  const starts_at = "2027-03-12T22:00:00";
  const live = await seed.event({ title: "Disco Fever", venue_id: cellar.id, starts_at });
  const user = await signIn(page);
  const images = await Promise.all([
    atCellar("Jazz Social", "Thursday March 11", "8 PM"),
    atCellar("Disco Fever", "Friday March 12"),
    atCellar("Reggae Roots", "Saturday March 13"),
  ]);
  await share(page, { images });
  await expect(drafts(page)).toHaveText([/Jazz Social/, /Disco Fever/, /Reggae Roots/]);
  await expect(drafts(page).filter({ hasText: "Matches existing" })).toHaveText([/Disco Fever/]);
  await button(page, /^Matches existing/).click();
  await expect(page).toHaveURL(`/event/${live.id}`);
  await page.goBack();

  await button(page, "Collection: none").click();
  await button(page, "New collection").click();
  await field(page, "Collection name").fill("March");
  await button(page, "Create").click();
  await button(page, "Save 3 events").click();
  await expect(cards(page)).toHaveCount(3);

  const [march] = (await user.call("GET", "/collections")).items;
  const saved = await favorites(user, `?collection_id=${march.id}`);
  expect(saved.map(({ status }) => status).sort()).toEqual(["live", "pending", "pending"]);
  expect(saved.map(({ id }) => id)).toContain(live.id);
});

test("check 10: a link to another event is a mismatch, and is not saved", async ({
  page,
  signIn,
  site,
}) => {
  const user = await signIn(page);
  const images = [await atCellar("Vinyl Sundays", "Sunday March 14", "8 PM")];
  await share(page, { images, text: `Tickets: ${site.url}/boat` });
  await expect(drafts(page)).toHaveCount(1);
  await expect(page.getByText("Ticket link doesn't match")).toBeVisible();

  await field(page, "Ticket link").fill(`${site.url}/vinyl`);
  await expect(page.getByText("Ticket link verified")).toBeVisible();
  await field(page, "Date").fill("2027-03-21");
  await expect(page.getByText("Ticket link doesn't match")).toBeVisible();
  await field(page, "Ticket link").fill(`${site.url}/nowhere`);
  await expect(page.getByText("Couldn't open the ticket link")).toBeVisible();

  await field(page, "Ticket link").fill(`${site.url}/boat`);
  await button(page, "Save").click();
  await expect(cards(page)).toHaveCount(1);
  const [{ id }] = await favorites(user);
  const event = await user.call("GET", `/events/${id}`);
  expect(event).toMatchObject({ ticket_url: null, ticket_link_status: "mismatch" });
});

test("a link is read, and a walled one asks for a screenshot", async ({ page, signIn, site }) => {
  await signIn(page);
  await share(page, { text: `${site.url}/boat?utm_source=x` });
  await expect(field(page, "Title")).toHaveValue("Boat Show Gala");
  await expect(field(page, "Starts")).toHaveValue("19:00");
  await button(page, "Discard this share").click();
  await button(page, "Discard").click();
  await button(page, "Back").click();

  await share(page, { text: `${site.url}/walled` });
  await expect(page.getByText("Couldn't read this; enter details manually")).toBeVisible();
  await pickImages(page, /^Add a screenshot/, [await atCellar("Techno Loft", "Friday March 19")]);
  await expect(field(page, "Title")).toHaveValue("Techno Loft", { timeout: 70_000 });
});

test("a refused draft and a broken slide lose nothing else", async ({ page, signIn }) => {
  const user = await signIn(page);
  const images = [
    await atCellar("Soul Kitchen", "Saturday March 20"),
    Buffer.from("not an image"),
    await flyer("Poetry Slam", "Sunday March 21", "Salt Cellar"),
    await atCellar("Winter Ball", "Saturday January 9, 2027"),
  ];
  await share(page, { images });
  await expect(page.getByText(/^Image 2: /)).toBeVisible();
  await expect(drafts(page).last()).toContainText("This date has passed");
  await expect(page.getByRole("checkbox", { name: "Winter Ball" })).not.toBeChecked();

  await button(page, "Save 2 events").click();
  await expect(drafts(page).first()).toContainText("Saved");
  await expect(drafts(page).nth(1).getByRole("alert")).toBeVisible();
  await field(page, "Starts").fill("19:30");
  await button(page, "Save 1 event").click();
  await expect(cards(page)).toHaveCount(2);
  expect(await favorites(user)).toHaveLength(2);
});

test("one venue and time fill the gaps of a whole line-up", async ({ page, signIn, cellar }) => {
  const user = await signIn(page);
  const nights = [
    ["Salsa Monday", "April 5"],
    ["Blues Jam", "April 6"],
    ["Funk Night", "April 7"],
  ];
  await share(page, { images: await Promise.all(nights.map(([name, day]) => flyer(name, day))) });
  await button(page, "Edit details of Salsa Monday").click();
  await field(page, "Starts").fill("21:00");
  await button(page, "Venue: Pick a venue").click();
  await page.getByRole("radio", { name: /^Salt Cellar/ }).click();
  await button(page, "Use this time for 2 others").click();
  await button(page, "Use this venue for 2 others").click();
  await page.getByRole("checkbox", { name: "Blues Jam" }).click();
  await button(page, "Save 2 events").click();
  await expect(cards(page)).toHaveCount(2);
  const funk = (await favorites(user)).find(({ title }) => title === "Funk Night");
  expect(funk).toMatchObject({ starts_at: "2027-04-08T01:00:00.000Z", venue: { id: cellar.id } });
});

test("a typed event keeps its edits, and must be in Miami", async ({ page, signIn }) => {
  const user = await signIn(page);
  await button(page, "Add event").click();
  await button(page, "Type it in").click();
  await button(page, "Save").click();
  await expect(drafts(page).getByRole("alert")).toBeVisible();
  await field(page, "Title").pressSequentially("Rooftop Chess ", { delay: 60 });
  await field(page, "Date").fill("2027-03-25");
  await field(page, "Starts").fill("18:00");
  await button(page, "Venue: Pick a venue").click();
  await field(page, "Name or address").fill("Torre Alta");
  await button(page, /^Use "Torre Alta"/).click();
  await field(page, "Address").fill("1 Main St, Orlando, FL 32801");
  await expect(page.getByText("We're only in Miami for now.")).toBeVisible();

  await field(page, "Price").fill("$5");
  await page.goto("/add");
  await button(page, /^Rooftop Chess/).click();
  await expect(field(page, "Price")).toHaveValue("$5");
  await button(page, "Venue: Torre Alta").click();
  await field(page, "Name or address").fill("salt");
  await page.getByRole("radio", { name: /^Salt Cellar/ }).click();
  await button(page, "Save").click();
  await expect(cards(page)).toHaveText([/Rooftop Chess/]);
  expect(await favorites(user)).toMatchObject([{ price_text: "$5", status: "pending" }]);
});

test("the user decides on an event that is possibly the same", async ({
  page,
  signIn,
  seed,
  cellar,
}) => {
  const starts_at = "2027-03-26T21:00:00";
  const live = await seed.event({ title: "Noche Tropical", venue_id: cellar.id, starts_at });
  const user = await signIn(page);
  await share(page, { text: "DJ Marea\nFriday March 26, 9pm\nat Salt Cellar" });
  await expect(page.getByText("Possibly the same")).toBeVisible();
  await page.getByRole("radio", { name: "Same event" }).click();
  await button(page, "Save").click();
  await expect(cards(page)).toHaveText([/Noche Tropical/]);
  expect(await favorites(user)).toMatchObject([{ id: live.id }]);
});

test("offline, a share waits for the connection", async ({ page, signIn }) => {
  await signIn(page);
  await openTab(page, "Saved");
  await gather(page, { text: "Open Mic\nMonday March 29, 7pm\nat Salt Cellar" });
  const reconnect = await cutOff(page);
  await button(page, "Find the details").click();
  await expect(page.getByText(/Reading a share needs a connection/)).toBeVisible();
  await reconnect();
  await expect(field(page, "Title")).toHaveValue("Open Mic");
});
