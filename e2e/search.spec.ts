import type { Page, Route } from "@playwright/test";
import { button, cutOff, expect, openTab, test } from "./support/test";

// A clock of its own gives this file a server of its own. It is a Wednesday.
test.use({ serverOptions: { now: "2027-03-03T17:30:00-05:00" } });

const field = (page: Page) => page.getByRole("searchbox", { name: "Search" });
const cards = (page: Page) => page.getByTestId("results").getByTestId("card");
const expectCards = (page: Page, names: string[]) =>
  expect(cards(page)).toHaveText(names.map((name) => new RegExp(name)));

async function choose(page: Page, filter: string, ...choices: RegExp[]) {
  await button(page, filter).click();
  for (const name of choices) await page.getByRole("dialog").getByLabel(name).check();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test.beforeAll(async ({ seed }) => {
  const marea = await seed.venue({ name: "Café Marea" });
  const porch = await seed.venue({ name: "Pelican’s Porch", neighborhood: "Brickell" });
  const at = (venue: any, title: string, start: string) =>
    seed.event({ title, venue_id: venue.id, starts_at: `2027-${start}:00` });
  await at(marea, "Salsa at Five", "03-06T17:00");
  await at(marea, "Salsa Matinee", "03-06T16:59");
  await at(marea, "Salsa at Ten", "03-06T22:00");
  await at(marea, "Salsa Warm-up", "03-05T19:00");
  await at(porch, "Salsa on the Porch", "03-06T19:00");
  for (const day of ["09", "16", "23"]) await at(porch, "Pub Trivia", `03-${day}T19:00`);
  for (let number = 10; number < 60; number++)
    await at(porch, `Reading ${number}`, `04-01T10:${number}`);
});

test.beforeEach(async ({ page, signIn }) => {
  await signIn(page);
  await openTab(page, "Search");
  await expect(page.getByText("Coming up", { exact: true })).toBeVisible();
});

test("check 3: Saturday, evening and one neighborhood list only that", async ({ page }) => {
  await choose(page, "Day", /^Sat, Mar 6, 4 results/);
  await choose(page, "Time", /^Evening.* 2 results/);
  await choose(page, "Neighborhood", /^Wynwood, 1 result/);
  await expectCards(page, ["Salsa at Five"]);

  await expect(page).toHaveURL(/day=2027-03-06.*time=evening.*hoods=/);
  await page.reload();
  await expectCards(page, ["Salsa at Five"]);
  await choose(page, "Neighborhood: Wynwood", /^Brickell/);
  await expectCards(page, ["Salsa at Five", "Salsa on the Porch"]);
});

test("a picked date shows its count, and Cancel changes nothing", async ({ page }) => {
  await button(page, "Day").click();
  await page.getByLabel("Pick a date").fill("2027-04-01");
  await expect(page.getByRole("dialog").getByText("50 results")).toBeVisible();
  await button(page, "Cancel").click();
  await expect(button(page, "Day")).toBeVisible();
});

test("typing forgives, marks the words, and groups a weekly night", async ({ page }) => {
  await field(page).pressSequentially("trivai pelicans");
  await expectCards(page, ["Pub Trivia.*2 more dates"]);
  await expect(page.getByTestId("match")).toHaveText(["Trivia", "Pelican’s"]);
  await field(page).fill("trivia xylophone");
  await expect(page.getByText("Near matches, without “xylophone”")).toBeVisible();
});

test("phrases become pills that a tap turns back into words", async ({ page }) => {
  await field(page).fill("salsa saturday night wynwood");
  await expectCards(page, ["Salsa at Five", "Salsa at Ten"]);
  await button(page, /^Wynwood, from your search/).click();
  await expect(button(page, "Neighborhood")).toBeVisible();
  await expect(page).toHaveURL(/plain=wynwood/);
  await expect(field(page)).toHaveValue("salsa saturday night wynwood");
});

test("the empty state offers the filter that is in the way", async ({ page }) => {
  await page.goto("/search?q=salsa&time=morning&day=weekend");
  await expect(page.getByText("Nothing matches; clear a filter.")).toBeVisible();
  await button(page, "Clear Morning (5 results)").click();
  await expect(cards(page)).toHaveCount(5);
});

test("a slow answer neither blanks the list nor replaces a newer one", async ({ page }) => {
  await field(page).fill("matinee");
  await expectCards(page, ["Salsa Matinee"]);
  const held: Route[] = [];
  await page.route(/api\/search\?q=warm/, (route) => void held.push(route));
  await field(page).fill("warm");
  await expect.poll(() => held.length).toBe(1);
  await expectCards(page, ["Salsa Matinee"]);
  await field(page).fill("trivia");
  await expectCards(page, ["Pub Trivia"]);
  await held[0].continue();
  await expect(page).toHaveURL(/q=trivia/);
  await expectCards(page, ["Pub Trivia"]);
});

test("the list pages to its end, and keeps its place after a detail", async ({ page }) => {
  await field(page).fill("reading");
  await expect(page.getByText("50 results")).toBeVisible();
  const last = page.getByRole("link", { name: /^Reading 59/ });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  await last.click();
  await button(page, "Back").click();
  await expect(last).toBeInViewport();

  await button(page, "Clear the text").click();
  await button(page, "reading").click();
  await expect(page.getByRole("link", { name: /^Reading 10/ })).toBeInViewport();
});

test("a category browses, and offline the last results stay, marked", async ({ page }) => {
  await button(page, "Games").click();
  await expectCards(page, ["Pub Trivia"]);
  const reconnect = await cutOff(page);
  await field(page).fill("matinee");
  await expect(page.getByText("These are your last results.")).toBeVisible();
  await expectCards(page, ["Pub Trivia"]);
  await reconnect();
  await expectCards(page, ["Salsa Matinee"]);
});
