import axe from "axe-core";
import { button, expect, test } from "./support/test";

/** WCAG A and AA, and nothing wider than the phone. */
async function audit(page, screen) {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  // Sheets slide and fade in, and contrast is only right once they have.
  await page.waitForTimeout(700);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ["wcag2a", "wcag2aa", "wcag21aa"] }),
  );
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, screen).toEqual([]);
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft(overflow, `${screen} overflows`).toBe(0);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${screen}.png` });
  }
}

const LONG = "The Extraordinarily Long-Winded Midnight Salsa Social and Supper Club of Calle Ocho";

for (const [colorScheme, viewport] of [
  ["light", { width: 390, height: 844 }],
  ["dark", { width: 320, height: 568 }],
]) {
  test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });

    test("the main screens and sheets pass an audit with long names", async ({
      page,
      signIn,
      newAccount,
      seed,
    }) => {
      const check = (screen) => audit(page, `${colorScheme}-${screen}`);
      const venue = await seed.venue({ name: LONG, hours_json: { wed: [["17:00", "02:00"]] } });
      const event = await seed.event({
        title: LONG,
        venue_id: venue.id,
        tags: ["salsa"],
        price_text: "$15",
      });
      const me = await newAccount({
        name: LONG.slice(0, 50),
        quiz: [{ key: "genre", value: "salsa" }],
      });
      const friend = await newAccount({ name: "Maximiliana de la Concepción Fernández" });
      const asker = await newAccount({ name: "Bartholomew Featherstonehaugh" });
      await asker.call("POST", "/friends", { user_id: me.id });
      await friend.call("POST", "/friends", { user_id: me.id });
      await me.call("POST", `/friends/${friend.id}/accept`);
      await friend.call("POST", "/attendance", { event_id: event.id, state: "going" });
      await friend.call("POST", "/invites", { event_id: event.id, to_id: me.id });
      const collection = await me.call("POST", "/collections", { name: LONG.slice(0, 40) });
      for (const { type, id } of [event, venue]) {
        const favorite = { target_type: type, target_id: id, collection_id: collection.id };
        await me.call("POST", "/favorites", favorite);
      }

      await page.goto("/");
      await button(page, "Continue with email").waitFor();
      await check("welcome");
      await signIn(page, me);
      await check("home");
      for (const path of [
        "saved",
        `collection/${collection.id}`,
        "profile",
        "friends",
        "invites",
        "quiz",
        `venue/${venue.id}`,
        `event/${event.id}`,
      ]) {
        await page.goto(`/${path}`);
        await page.getByRole("heading").first().waitFor();
        await check(path.split("/")[0]);
      }
      for (const sheet of ["For you", "Saved", "Send"]) {
        await button(page, sheet).click();
        await check(`sheet-${sheet}`);
        await button(page, /^(Done|Cancel)$/).click();
        await expect(page.getByRole("dialog")).toBeHidden();
      }
    });
  });
}
