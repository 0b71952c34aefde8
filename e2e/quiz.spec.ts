import { button, cards, expect, openTab, test } from "./support/test";

const choice = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function finishQuiz(page, cardsLeft = 5) {
  for (let card = 0; card < cardsLeft; card++) await button(page, "Next").click();
  await button(page, "Finish").click();
}

async function openAsNewUser(page, server, newAccount) {
  const account = await newAccount({ quiz: "unseen" });
  await page.goto("/");
  await page.getByRole("textbox", { name: "Email" }).fill(account.email);
  await button(page, "Continue with email").click();
  await page.getByLabel("6-digit code").fill((await server.nextMail(account.email)).code);
}

test("check 1: with the quiz skipped, Search has no For you tags and shows the banner", async ({
  page,
  server,
  newAccount,
  seed,
}) => {
  await seed.event({ title: "Salsa Social", tags: ["salsa"] });
  await openAsNewUser(page, server, newAccount);
  await button(page, "Skip").click();
  await expect(page.getByRole("heading", { name: "Right now" })).toBeVisible();
  await page.goto("/search?q=salsa");

  await expect(cards(page).filter({ hasText: "Salsa Social" })).toBeVisible();
  await expect(button(page, "For you")).toHaveCount(0);
  await button(page, /^Take the quiz/).click();
  await expect(page.getByText("What do you listen to?")).toBeVisible();
});

test("check 2: after picking salsa, a salsa class has the tag, and it lists salsa", async ({
  page,
  server,
  newAccount,
  seed,
}) => {
  const event = await seed.event({ title: "Beginner Salsa Class", tags: ["salsa"] });
  await openAsNewUser(page, server, newAccount);
  await choice(page, "Salsa").click();
  await finishQuiz(page);
  await expect(page.getByRole("heading", { name: "Right now" })).toBeVisible();
  await expect(button(page, /^Take the quiz/)).toBeHidden();

  await page.goto(`/event/${event.id}`);
  await button(page, "For you").click();
  await expect(page.getByRole("dialog").getByText(/^You picked/)).toHaveText(["You picked salsa"]);
});

test("a retake starts from the last answers, and dropping salsa drops it from both cards", async ({
  page,
  signIn,
}) => {
  const account = await signIn(page, { quiz: [{ key: "genre", value: "salsa" }] });
  await openTab(page, "Profile");
  await button(page, /^Retake the quiz/).click();
  await expect(choice(page, "Salsa")).toBeChecked();
  await choice(page, "Salsa").click();
  await choice(page, "Jazz").click();

  await button(page, "Cancel").click();
  await button(page, "Keep going").click();
  await finishQuiz(page);
  await expect(page.getByText("Your picks are updated")).toBeVisible();
  expect(await account.call("GET", "/profile/tastes")).toEqual({
    answers: [{ key: "genre", value: "jazz" }],
  });
});
