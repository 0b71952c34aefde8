import { button, cards, cutOff, expect, test } from "./support/test";

test("an event leads to its venue, with hours, a pin and upcoming events in Miami time", async ({
  page,
  signIn,
  seed,
}) => {
  const venue = await seed.venue({
    name: "Salt Cellar",
    hours_json: { wed: [["17:00", "02:00"]] },
  });
  const event = await seed.event({
    title: "After Hours",
    venue_id: venue.id,
    starts_at: "2027-03-07T01:00:00",
    ends_at: "2027-03-07T05:00:00",
    price_text: "$20 at the door",
    category: "nightlife",
  });
  await signIn(page);
  await page.goto(`/event/${event.id}`);
  for (const text of ["Sat night, 1:00 AM to 5:00 AM", "$20 at the door", "Nightlife"]) {
    await expect(page.getByText(text)).toBeVisible();
  }

  await button(page, /^Salt Cellar/).click();
  await expect(page.getByText("Open until 2:00 AM")).toBeVisible();
  await expect(page.getByText("5:00 PM to 2:00 AM")).toBeVisible();
  await expect(page.getByRole("img", { name: "Map with a pin at Salt Cellar" })).toBeVisible();
  await expect(cards(page)).toHaveText([/Sat night, 1:00 AM.*After Hours/]);
});

test("a venue that has not been placed has no map", async ({ page, signIn, seed }) => {
  const venue = await seed.venue({ address: null, lat: null, lng: null });
  await signIn(page);
  await page.goto(`/venue/${venue.id}`);
  await expect(page.getByText("Hours not listed")).toBeVisible();
  await expect(page.getByText("Address not listed")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Map/ })).toBeHidden();
});

test("a pending event is labelled for its creator, and not found by anyone else", async ({
  page,
  signIn,
  newAccount,
  seed,
}) => {
  const creator = await newAccount();
  const fields = { title: "Garage Show", venue_id: (await seed.venue()).id };
  const event = await creator.call("POST", "/events", {
    ...fields,
    starts_at: "2027-03-05T20:00:00",
  });
  await signIn(page, creator);
  await page.goto(`/event/${event.id}`);
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  await expect(button(page, "Send")).toBeHidden();

  await signIn(page);
  await page.goto(`/event/${event.id}`);
  await expect(page.getByText("Not found")).toBeVisible();
});

test("an event that cannot be fetched says so, and loads when the network is back", async ({
  page,
  signIn,
  seed,
}) => {
  const event = await seed.event({ title: "Worth the Wait" });
  await signIn(page);
  const reconnect = await cutOff(page);
  await page.goto(`/event/${event.id}`);
  await expect(page.getByText("You're offline")).toBeVisible();
  await reconnect();
  await expect(page.getByRole("heading", { name: "Worth the Wait" })).toBeVisible();
});
