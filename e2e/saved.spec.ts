import { button, cards, cutOff, expect, openTab, test } from "./support/test";

const collections = (page) => page.getByTestId("collection");
const itemsOf = async (account, path) => (await account.call("GET", path)).items;
const namesOnServer = async (account) =>
  (await itemsOf(account, "/collections")).map(({ name }) => name);

async function saveSheet(page) {
  await button(page, "Save").last().click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function createCollection(page, name) {
  await button(page, "New collection").click();
  await page.getByLabel("Collection name").fill(name);
  await saveSheet(page);
}

test("check 4: a favorite is in its collection and in All, and outlasts the collection", async ({
  page,
  signIn,
  seed,
}) => {
  const event = await seed.event({ title: "Candlelight Boleros" });
  const account = await signIn(page);
  await openTab(page, "Saved");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await createCollection(page, "Date nights");

  await page.goto(`/event/${event.id}`);
  await button(page, "Save").click();
  await page.getByRole("checkbox", { name: /Date nights/ }).click();
  await saveSheet(page);
  await expect(button(page, "Saved")).toBeVisible();

  await button(page, "Back").click();
  await openTab(page, "Saved");
  await expect(page.getByRole("link", { name: /^Candlelight Boleros/ })).toHaveCount(1);
  await page.getByRole("link", { name: "Date nights, 1 item" }).click();
  await expect(page.getByRole("heading", { name: "Date nights" })).toBeVisible();
  await expect(cards(page)).toHaveText([/Candlelight Boleros/]);

  await button(page, "Delete collection").click();
  await button(page, "Delete").click();
  await expect(page.getByRole("heading", { name: "All" })).toBeVisible();
  await expect(collections(page)).toHaveCount(0);
  await expect(page.getByRole("link", { name: /^Candlelight Boleros/ })).toHaveCount(1);
  await expect.poll(() => namesOnServer(account)).toEqual([]);
  expect(await itemsOf(account, "/favorites")).toMatchObject([{ target_id: event.id }]);
});

test("collections are named within the limit, renamed and reordered", async ({ page, signIn }) => {
  const account = await signIn(page);
  await openTab(page, "Saved");
  await button(page, "New collection").click();
  await page.getByLabel("Collection name").fill("x".repeat(41));
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Use at most 40 characters.");
  await page.getByLabel("Collection name").fill("Brunch");
  await saveSheet(page);
  await createCollection(page, "Dates");

  await collections(page).last().click();
  await button(page, "Rename collection").click();
  await page.getByLabel("Collection name").fill("Date nights");
  await saveSheet(page);
  await button(page, "Back").click();
  await button(page, "Reorder").click();
  await button(page, "Move Date nights up").click();
  await button(page, "Back").click();

  await expect(collections(page)).toHaveText([/Date nights/, /Brunch/]);
  await expect.poll(() => namesOnServer(account)).toEqual(["Date nights", "Brunch"]);
});

test("a venue saves into a collection named in the picker, and a removal can be undone", async ({
  page,
  signIn,
  seed,
}) => {
  const venue = await seed.venue({ name: "Pelican Porch" });
  const account = await signIn(page);
  await page.goto(`/venue/${venue.id}`);
  await button(page, "Save").click();
  await button(page, "New collection").click();
  await page.getByLabel("Collection name").fill("Bars");
  await saveSheet(page);

  await page.goto("/saved");
  await button(page, "Saved: Pelican Porch").click();
  await button(page, "Remove from Saved").click();
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await button(page, "Undo").click();
  await expect(page.getByRole("link", { name: "Bars, 1 item" })).toBeVisible();
  await expect
    .poll(() => itemsOf(account, "/favorites"))
    .toMatchObject([{ target_id: venue.id, collection_ids: [expect.any(String)] }]);
});

test("check 12: offline, Saved and Home open from the cache after a cold start", async ({
  page,
  signIn,
  newAccount,
  seed,
}) => {
  const event = await seed.event({ title: "Moonlight Rumba", starts_at: "2027-03-03T18:30:00" });
  const account = await newAccount();
  await account.call("POST", "/favorites", { target_type: "event", target_id: event.id });
  await signIn(page, account);
  await expect(page.getByTestId("shelf-tonight")).toContainText("Moonlight Rumba");
  await openTab(page, "Saved");
  await expect(page.getByText("1 item")).toBeVisible();

  await cutOff(page);
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(cards(page)).toHaveText([/Moonlight Rumba/]);
  await cards(page).getByRole("link").click();
  await expect(page.getByRole("heading", { name: "Moonlight Rumba" })).toBeVisible();

  await page.goto("/");
  await expect(page.getByTestId("shelf-tonight")).toContainText("Moonlight Rumba");
});

test("offline writes show at once, survive a restart and sync by themselves", async ({
  page,
  signIn,
}) => {
  const account = await signIn(page);
  await openTab(page, "Saved");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  const reconnect = await cutOff(page);
  await createCollection(page, "On the plane");
  await page.reload();
  await expect(collections(page)).toHaveText([/On the plane/]);
  await expect(page.getByText("1 change will sync later.")).toBeVisible();
  expect(await namesOnServer(account)).toEqual([]);

  await reconnect();
  await expect.poll(() => namesOnServer(account)).toEqual(["On the plane"]);
  await expect(page.getByText("You're offline")).toBeHidden();
});

test("signing out asks before it discards unsynced writes", async ({ page, signIn }) => {
  await signIn(page);
  await openTab(page, "Saved");
  await cutOff(page);
  await createCollection(page, "Unsent");
  await openTab(page, "Profile");
  await button(page, "Sign out").click();
  await expect(page.getByText("Discard 1 unsynced change?")).toBeVisible();
  await button(page, "Stay signed in").click();
  await button(page, "Sign out").click();
  await button(page, "Discard and sign out").click();
  await expect(button(page, "Continue with email")).toBeVisible();
});

test("an event that has ended stays in Saved, with a label", async ({ page, signIn, seed }) => {
  const event = await seed.event({ title: "Last Week's Set", starts_at: "2027-02-24T20:00:00" });
  const account = await signIn(page);
  await account.call("POST", "/favorites", { target_type: "event", target_id: event.id });
  await page.goto("/saved");
  await expect(cards(page)).toHaveText([/Wed, Feb 24, 8:00 PM.*Last Week's Set.*Ended/]);
});

test("a long list keeps its place on return from an event", async ({
  page,
  signIn,
  newAccount,
  seed,
}) => {
  const [account, venue] = [await newAccount(), await seed.venue()];
  for (let n = 40; n > 0; n--) {
    const event = await seed.event({
      title: `Set ${n}`,
      venue_id: venue.id,
      starts_at: "2027-04-01T20:00:00",
    });
    await account.call("POST", "/favorites", { target_type: "event", target_id: event.id });
  }
  await signIn(page, account);
  await openTab(page, "Saved");
  await page.getByRole("link", { name: /^Set 1,/ }).hover();
  await page.mouse.wheel(0, 2200);
  const twentieth = page.getByRole("link", { name: /^Set 20,/ });
  await twentieth.click();
  await button(page, "Back").click();
  await expect(twentieth).toBeInViewport();
});
