// Draws the app's icons into apps/mobile/assets: a sunset poster, in the inks of the drawn artwork.
import { Buffer } from "node:buffer";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const NIGHT = "#131519";
const COLOUR = { sun: "#ff7a66", sea: "#2fb8b0" };
const WHITE = { sun: "#fff", sea: "#fff" };

/** The mark fits a circle of radius 36 in a box of 100. */
function mark({ sun, sea }) {
  const gaps = [0, 1, 2].map(
    (i) => `<rect y="${43 + i * 6}" width="100" height="${1.4 + i * 0.6}"/>`,
  );
  const ripples = [0, 1, 2].map(
    (i) =>
      `<rect x="${21 + i * 9}" y="${65 + i * 7}" width="${58 - i * 18}" height="3.6" rx="1.8"/>`,
  );
  return `<mask id="sky"><rect width="100" height="61.5" fill="#fff"/>${gaps.join("")}</mask>
    <circle cx="50" cy="47" r="29" fill="${sun}" mask="url(#sky)"/>
    <g fill="${sea}">${ripples.join("")}</g>`;
}

async function draw(name, inks, { scale = 1, ground } = {}) {
  const placed = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    <g transform="${placed}">${mark(inks)}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (ground) image.flatten({ background: ground });
  await image.toFile(fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url)));
}

// Android may crop an adaptive icon to its middle 61%.
await draw("icon", COLOUR, { ground: NIGHT });
await draw("adaptive-icon", COLOUR, { scale: 0.7 });
await draw("monochrome-icon", WHITE, { scale: 0.7 });
