import sharp from "sharp";
import { expect, test } from "vitest";
import { FLYERS } from "./support/flyers";
import { eventsIn } from "./support/reading";
import { render, type Sheet, type Words } from "./support/render";

const PHONE = { width: 1080, height: 2340 };
const LIGHT = { ground: "#ffffff", ink: "#111111" };
const DARK = { ground: "#000000", ink: "#f5f5f5" };
const small = (text: string, y: number, x = 40): Words => ({ text, x, y, size: 36, face: "sans" });
const statusBar = [{ text: "9:41", x: 110, y: 70 }, small("5G 87", 70, 880)];

async function post(flyer: Sheet, theme: typeof LIGHT, caption: string[]) {
  return render({
    ...PHONE,
    ...theme,
    pictures: [{ input: await render(flyer), left: 0, top: 380 }],
    words: [
      ...statusBar,
      { text: "Posts", y: 190 },
      small("saltcellar.mia", 315, 140),
      small("1,204 likes", 1860),
      ...caption.map((line, index) => small(line, 1925 + 52 * index)),
      small("View all 12 comments", 2100),
      small("February 25", 2160),
    ],
  });
}

const flyerCrop = {
  left: 0,
  top: expect.closeTo(380 / 2340, 1),
  width: 1,
  height: expect.closeTo(1350 / 2340, 1),
};

test.each([LIGHT, DARK])("crops the flyer out of a post on $ground", async (theme) => {
  const screenshot = await post(FLYERS.spanish, theme, [
    "saltcellar.mia we cannot wait to see you all",
  ]);
  expect(await eventsIn([screenshot])).toMatchObject([
    { ...FLYERS.spanish.events[0], poster: { input: 0, crop: flyerCrop } },
  ]);
});

test("finds a black flyer on a black screen", async () => {
  const screenshot = await post({ ...FLYERS.club, ground: "#000000" }, DARK, []);
  const [event] = await eventsIn([screenshot]);
  expect(event).toMatchObject(FLYERS.club.events[0]);
  expect(event.poster.crop.top).toBeGreaterThan(0.14);
  expect(event.poster.crop.top + event.poster.crop.height).toBeLessThan(0.79);
});

test("takes what the flyer lacks from the caption, not from the clock", async () => {
  const screenshot = await post(FLYERS.noTime, LIGHT, [
    "saltcellar.mia Big Spring Show! Music starts",
    "at 9pm, so come early",
  ]);
  expect(await eventsIn([screenshot])).toMatchObject([
    { title: "Taking Back Sunday", date: "2027-04-17", start: "21:00" },
  ]);
});

test("leaves the chat around a flyer out of the poster", async () => {
  const bubble = await sharp(await render(FLYERS.club))
    .resize(720)
    .toBuffer();
  const screenshot = await render({
    ...PHONE,
    ...LIGHT,
    pictures: [{ input: bubble, left: 40, top: 700 }],
    words: [
      ...statusBar,
      small("Today 6:12 PM", 420, 400),
      small("my door code is 4471", 560),
      small("want to go?", 1700),
    ],
  });
  const crop = {
    left: expect.closeTo(0.04, 1),
    top: expect.closeTo(0.3, 1),
    width: expect.closeTo(0.67, 1),
    height: expect.closeTo(0.385, 1),
  };
  expect(await eventsIn([screenshot])).toMatchObject([
    {
      title: "Cumbia Club",
      start: "22:00",
      address: expect.stringMatching(/^176 NW 24th.* 33127$/),
      poster: { crop },
    },
  ]);
});

test("reads a screen of messages, and makes no poster of it", async () => {
  const words = [
    ...statusBar,
    small("Today 6:12 PM", 420, 400),
    small("hey are you around this week", 560),
    small("we should go to Vinyl Social on Saturday", 700),
    small("at Salt Cellar, it starts at 9pm", 752),
  ];
  expect(await eventsIn([await render({ ...PHONE, ...LIGHT, words })])).toMatchObject([
    {
      title: "Vinyl Social",
      date: "2027-03-06",
      start: "21:00",
      venue_name: "Salt Cellar",
      poster: null,
    },
  ]);
});

test("reads an event page whose title is under its picture", async () => {
  const photo = await render({ height: 600, ground: "#d9622b", words: [] });
  const words = [
    ...statusBar,
    { text: "Rooftop Boleros", x: 40, y: 930, size: 84 },
    small("Saturday, July 10 · 8 - 11pm", 1060),
    small("Azotea Brickell", 1170),
    small("801 Brickell Ave, Miami, FL 33131", 1222),
    small("Get tickets", 2150, 440),
  ];
  expect(
    await eventsIn([
      await render({ ...PHONE, ...LIGHT, pictures: [{ input: photo, left: 0, top: 220 }], words }),
    ]),
  ).toMatchObject([
    { title: "Rooftop Boleros", date: "2027-07-10", start: "20:00", venue_name: "Azotea Brickell" },
  ]);
});
