import { apiClient } from "../apps/server/test/support/client";
import { button, expect, openTab, test } from "./support/test";

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test("name and handle change, and a bad or taken handle says why", async ({
  page,
  signIn,
  newAccount,
}) => {
  const other = await newAccount();
  const me = await signIn(page);
  await openTab(page, "Profile");
  await button(page, "Edit profile").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Inés Mora");
  const submit = async (handle) => {
    await page.getByRole("textbox", { name: "Handle" }).fill(handle);
    await button(page, "Save").click();
  };

  await submit("a b");
  await expect(page.getByRole("alert")).toHaveText("Use 3 to 24 letters, digits or underscores.");
  await submit(other.handle);
  await expect(page.getByRole("alert")).toContainText("taken");
  await submit(`@${me.handle}_X`);
  await expect(page.getByText(`@${me.handle}_x`)).toBeVisible();
  await expect(page.getByRole("img", { name: "Inés Mora" })).toHaveText("IM");
});

test("the chosen appearance outlasts a restart", async ({ page, signIn }) => {
  await signIn(page);
  await openTab(page, "Profile");
  const title = page.getByRole("heading", { name: "Profile" });
  await expect(title).toHaveCSS("color", "rgb(16, 18, 22)");
  await button(page, "Appearance, System").click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.reload();
  await expect(title).toHaveCSS("color", "rgb(245, 246, 248)");
});

test("signing out ends the session and clears the device", async ({ page, signIn, server }) => {
  await signIn(page);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.session));
  await openTab(page, "Profile");
  await button(page, "Sign out").click();

  await expect(button(page, "Continue with email")).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await expect
    .poll(async () => (await apiClient(server.url, token).get("/profile")).status)
    .toBe(401);
});

test("deleting the account asks first, then leaves nothing", async ({ page, signIn }) => {
  const me = await signIn(page);
  await openTab(page, "Profile");
  await button(page, "Delete account").click();
  await button(page, "Cancel").click();
  await me.call("GET", "/profile");

  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
  await expect(button(page, "Continue with email")).toBeVisible();
  await expect(me.call("GET", "/profile")).rejects.toThrow("401");
  await expect.poll(() => storedKeys(page)).toEqual([]);
});
