import { readFileSync } from "node:fs";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { read } from "../src";
import { FLYERS } from "./support/flyers";
import { eventsIn, NOW } from "./support/reading";
import { qrCode, render } from "./support/render";

test.each(Object.entries(FLYERS))("reads the %s flyer", async (_, flyer) => {
  expect(await eventsIn([await render(flyer)])).toMatchObject(flyer.events);
});

describe("the same flyer", () => {
  const cumbia = {
    title: "Cumbia Club",
    date: "2027-03-05",
    start: "22:00",
    venue_name: "Salt Cellar",
  };
  let flyer: Buffer;
  beforeAll(async () => {
    flyer = await render(FLYERS.club);
  });

  test.each([
    ["as PNG", () => sharp(flyer).png()],
    ["as WebP", () => sharp(flyer).webp()],
    ["in grey", () => sharp(flyer).toColourspace("b-w").png()],
    ["in CMYK", () => sharp(flyer).toColourspace("cmyk").jpeg()],
    ["small and blocky", () => sharp(flyer).resize(420).jpeg({ quality: 45 })],
    ["at 45 megapixels", () => sharp(flyer).resize(6000).jpeg()],
    ["tilted on a wall", () => sharp(flyer).rotate(-13, { background: "#8a8178" }).blur(1).jpeg()],
    ["turned by its EXIF", () => sharp(flyer).rotate(270).withMetadata({ orientation: 6 }).jpeg()],
  ])("%s", async (_, change) => {
    expect(await eventsIn([await change().toBuffer()])).toMatchObject([
      { ...cumbia, poster: { input: 0, crop: null } },
    ]);
  });

  test.each([90, 180, 270])("lying at %i degrees", async (angle) => {
    const bytes = await sharp(flyer).rotate(angle).toBuffer();
    expect(await eventsIn([bytes])).toMatchObject([{ ...cumbia, poster: { turn: 360 - angle } }]);
  });

  test("as HEIC", async () => {
    const bytes = readFileSync(new URL("support/club.heic", import.meta.url));
    expect(await eventsIn([bytes])).toMatchObject([cumbia]);
  });

  test("says where on the image the title is", async () => {
    const [{ title }] = (await read([{ bytes: flyer }], NOW)).events;
    expect(title.origin).toMatchObject({ from: "image", text: "CUMBIA CLUB" });
    expect(title.origin?.region?.top).toBeCloseTo(0.17, 1);
  });
});

test("reads a very tall image in tiles", async () => {
  const nights = [
    "Open Mic",
    "Cumbia Club",
    "Vinyl Social",
    "Comedy Hour",
    "Salsa Social",
    "Jazz Trio",
  ];
  const words = nights.flatMap((text, index) => [
    { text, y: 400 + 1430 * index, size: 70 },
    { text: `April ${index + 10} at 9pm`, y: 490 + 1430 * index, size: 36 },
  ]);
  const events = await eventsIn([await render({ height: 8600, words })]);
  expect(events.map(({ title, date }) => [title, date])).toEqual(
    nights.map((title, index) => [title, `2027-04-${index + 10}`]),
  );
});

test("takes the ticket link from a QR code", async () => {
  const code = await qrCode("https://tickets.example.com/e/cumbia?utm_source=flyer", 190);
  const bytes = await render({ ...FLYERS.club, pictures: [{ input: code, left: 860, top: 640 }] });
  const [{ ticket_url }] = (await read([{ bytes }], NOW)).events;
  expect(ticket_url).toMatchObject({
    value: "https://tickets.example.com/e/cumbia",
    origin: { from: "qr" },
  });
});

test("restores a known venue's accents", async () => {
  const venues = [{ id: "coral", name: "Teatro Córal", aliases: [], address: null }];
  expect(await eventsIn([await render(FLYERS.spanish)], { venues })).toMatchObject([
    { venue_id: "coral", venue_name: "Teatro Córal" },
  ]);
});
