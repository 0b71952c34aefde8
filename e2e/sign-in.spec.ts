import { newEmail, requestMail } from "./support/accounts";
import { button, expect, openTab, test } from "./support/test";

const emailField = (page) => page.getByRole("textbox", { name: "Email" });

async function askForMail(page, email) {
  await emailField(page).fill(email);
  await button(page, "Continue with email").click();
}

test("a code signs a new user in, and a link that they came by outlasts the quiz", async ({
  page,
  server,
  seed,
}) => {
  const event = await seed.event({ title: "Rooftop Cumbia" });
  const email = newEmail();
  await page.goto(`/event/${event.id}`);

  await askForMail(page, "not an address");
  await expect(page.getByRole("alert")).toContainText("Enter an email address");
  await askForMail(page, ` ${email.toUpperCase()} `);
  const { code } = await server.nextMail(email);

  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await page.getByLabel("6-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, "Skip").click();
  await expect(page.getByRole("heading", { name: "Rooftop Cumbia" })).toBeVisible();

  await button(page, "Back").click();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Right now" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(4);
});

test("opening the mailed link does not use it up, and a tap uses it once", async ({
  page,
  server,
  newPhone,
}) => {
  const { link } = await requestMail(server, newEmail());
  const scanner = await newPhone();
  await scanner.goto(link);
  await expect(button(scanner, "Sign in")).toBeVisible();
  await expect(button(scanner, "Open in the app")).toBeHidden();

  await page.goto(link);
  await button(page, "Sign in").click();
  await expect(page.getByText("What do you listen to?")).toBeVisible();

  await button(scanner, "Sign in").click();
  await expect(scanner.getByText("This link no longer works")).toBeVisible();
  await button(scanner, "Start again").click();
  await expect(emailField(scanner)).toBeVisible();
});

test.describe("in a phone's browser", () => {
  test.use({ userAgent: "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148" });

  test("the link offers to open the app", async ({ page }) => {
    await page.goto("/sign-in?token=abc");
    await expect(button(page, "Open in the app")).toBeVisible();
  });
});

test("an editor has the Editor tab", async ({ page, signIn, editor }) => {
  await signIn(page, editor);
  await expect(page.getByRole("tab", { name: "Editor" })).toBeVisible();
});

test("a 401 leads to Welcome, and the next user sees nothing of the last", async ({
  page,
  signIn,
  newAccount,
  server,
  seed,
}) => {
  const first = await signIn(page);
  const event = await seed.event({ title: "Private Plan" });
  await first.call("POST", "/favorites", { target_type: "event", target_id: event.id });
  await openTab(page, "Saved");
  await page.getByRole("link", { name: /Private Plan/ }).click();
  await first.call("DELETE", "/profile");
  await button(page, "Interested").click();

  const second = await newAccount();
  await askForMail(page, second.email);
  await page.getByLabel("6-digit code").fill((await server.nextMail(second.email)).code);
  await expect(page.getByRole("heading", { name: "Right now" })).toBeVisible();
  await openTab(page, "Saved");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
});
