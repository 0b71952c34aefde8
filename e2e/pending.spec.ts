import type { Page } from "@playwright/test";
import { field } from "./support/sharing";
import { button, expect, test } from "./support/test";

async function addEvent(user, fields: object): Promise<string> {
  const { id } = await user.call("POST", "/shares/blank", {});
  const [blank] = (await user.call("GET", `/shares/${id}`)).drafts;
  const drafts = [{ id: blank.id, date: "2027-03-10", start: "20:00", ...fields }];
  return (await user.call("POST", `/shares/${id}/save`, { drafts })).created[0];
}

async function openPending(page: Page, title: string) {
  await page.goto("/editor/pending");
  await button(page, new RegExp(`^${title}`)).click();
}

test("an editor places a new venue, approves, and its author earns 20 points", async ({
  page,
  signIn,
  editor,
  newAccount,
}) => {
  const author = await newAccount();
  const id = await addEvent(author, { title: "Garden Tango", venue_name: "Casa Lumbre" });
  await signIn(page, editor);
  await openPending(page, "Garden Tango");
  await expect(page.getByText(`@${author.handle}`)).toBeVisible();
  await button(page, "Place the venue").click();
  await field(page, "Coordinates").fill("25.801, -80.1994");
  await button(page, /^Save/).click();
  await button(page, "Approve").click();

  await expect(page).toHaveURL("/editor/pending");
  await expect(button(page, /^Garden Tango/)).toHaveCount(0);
  expect(await author.call("GET", `/events/${id}`)).toMatchObject({ status: "live" });
  expect(await author.call("GET", "/profile")).toMatchObject({ points: 20 });
});

test("rejecting needs a reason, which the author is given", async ({
  page,
  signIn,
  editor,
  newAccount,
  seed,
}) => {
  const author = await newAccount();
  const id = await addEvent(author, { title: "My Birthday", venue_id: (await seed.venue()).id });
  await signIn(page, editor);
  await openPending(page, "My Birthday");
  await button(page, "Reject").click();
  await expect(field(page, "Reason")).toBeVisible();
  await button(page, "Reject").last().click();
  await expect(page.getByText("Enter a reason.")).toBeVisible();
  await button(page, "Not a public event").click();
  await button(page, "Reject").last().click();

  await expect(page).toHaveURL("/editor/pending");
  expect((await author.call("GET", `/events/${id}`)).rejection).toBe("Not a public event");
});

test("a merge moves the favorite to the live event", async ({
  page,
  signIn,
  editor,
  newAccount,
  seed,
}) => {
  const author = await newAccount();
  const live = await seed.event({ title: "Quiz Night", starts_at: "2027-03-10T20:30:00" });
  await addEvent(author, { title: "Pub Trivia", venue_id: live.venue_id });
  await signIn(page, editor);
  await openPending(page, "Pub Trivia");
  await expect(page.getByText("Possibly the same as a live event")).toBeVisible();
  await button(page, "Merge into a live event").click();
  await page.getByRole("radio", { name: /^Quiz Night/ }).click();
  await button(page, "Merge").click();

  await expect(page).toHaveURL("/editor/pending");
  expect((await author.call("GET", "/favorites")).items).toMatchObject([{ target_id: live.id }]);
});
