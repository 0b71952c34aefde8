import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import sharp, { type OverlayOptions } from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const { resolve } = createRequire(import.meta.url);
const face = (family: string, file: string) => ({
  family,
  file: resolve(`@expo-google-fonts/${file}.ttf`),
});

const FACES = {
  sans: face("Inter", "inter/400Regular/Inter_400Regular"),
  bold: face("Inter Bold", "inter/700Bold/Inter_700Bold"),
  poster: face("Anton", "anton/400Regular/Anton_400Regular"),
  serif: face("Playfair Display Bold", "playfair-display/700Bold/PlayfairDisplay_700Bold"),
  script: face("Pacifico", "pacifico/400Regular/Pacifico_400Regular"),
  mono: face("Space Mono Bold", "space-mono/700Bold/SpaceMono_700Bold"),
};

/** Text centred on `y`, and on the middle of the sheet unless `x` gives its left edge. */
export interface Words {
  text: string;
  y: number;
  x?: number;
  size?: number;
  face?: keyof typeof FACES;
  ink?: string;
  /** Extra pixels between letters. */
  spacing?: number;
}

export interface Sheet {
  width?: number;
  height?: number;
  ground?: string;
  ink?: string;
  words: Words[];
  pictures?: OverlayOptions[];
}

export async function render({
  width = 1080,
  height = 1350,
  ground = "#14102b",
  ink = "#ffffff",
  words,
  pictures = [],
}: Sheet): Promise<Buffer> {
  const layers = [...pictures];
  for (const {
    text,
    y,
    x,
    size = 44,
    face: name = "bold",
    spacing = 0,
    ink: colour = ink,
  } of words) {
    const { family, file } = FACES[name];
    const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
    const markup = `<span foreground="${colour}" letter_spacing="${spacing * 1024}">${escaped}</span>`;
    const { data, info } = await sharp({
      text: { text: markup, font: `${family} ${size}px`, fontfile: file, rgba: true },
    })
      .png()
      .toBuffer({ resolveWithObject: true });
    layers.push({
      input: data,
      left: x ?? Math.round((width - info.width) / 2),
      top: Math.round(y - info.height / 2),
    });
  }
  return sharp({ create: { width, height, channels: 3, background: ground } })
    .composite(layers)
    .jpeg({ quality: 88 })
    .toBuffer();
}

export async function qrCode(text: string, size: number): Promise<Buffer> {
  const wasmBinary = new Uint8Array(readFileSync(resolve("zxing-wasm/writer/zxing_writer.wasm")))
    .buffer;
  prepareZXingModule({ overrides: { wasmBinary } });
  const { svg } = await writeBarcode(text, { format: "QRCode" });
  return sharp(Buffer.from(svg), { density: 600 }).resize(size, size).png().toBuffer();
}
