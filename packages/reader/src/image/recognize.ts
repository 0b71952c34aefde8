import type { Box } from "../boxes";
import { infer, loadModels } from "./models";
import type { Raster } from "./raster";

export interface ReadLine {
  text: string;
  box: Box;
  score: number;
}

const HEIGHT = 48;
const NARROWEST = 32;
const WIDEST = 1600;
/** The model was trained on Chinese, and is shy of spaces. */
const SPACE_LIKELIHOOD = 0.05;
const LATIN = /^[!-~¡¿£€°·•À-ÿ–—‘’“”（），：！？]$/;

/** The box's pixels, levelled and scaled to the model's height, as BGR planes from -1 to 1. */
function cutOut({ data, width, height }: Raster, box: Box, columns: number): Float32Array {
  const planes = new Float32Array(3 * HEIGHT * columns).fill(-1);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Large lettering is sampled several times a pixel, so that texture does not alias.
  const samples = Math.min(3, Math.ceil(box.height / HEIGHT / 1.5));
  const weight = 1 / (127.5 * samples * samples);
  for (let row = 0; row < HEIGHT * samples; row++) {
    const v = ((row + 0.5) / (HEIGHT * samples) - 0.5) * box.height;
    for (let column = 0; column < columns * samples; column++) {
      const u = ((column + 0.5) / (columns * samples) - 0.5) * box.width;
      const x = Math.max(0, Math.min(width - 1.001, box.x + u * cos - v * sin - 0.5));
      const y = Math.max(0, Math.min(height - 1.001, box.y + u * sin + v * cos - 0.5));
      const [right, down] = [x % 1, y % 1];
      const above = (Math.floor(y) * width + Math.floor(x)) * 3;
      const below = above + width * 3;
      const target = Math.floor(row / samples) * columns + Math.floor(column / samples);
      for (let channel = 0; channel < 3; channel++) {
        const upper =
          (data[above + channel] ?? 0) * (1 - right) + (data[above + 3 + channel] ?? 0) * right;
        const lower =
          (data[below + channel] ?? 0) * (1 - right) + (data[below + 3 + channel] ?? 0) * right;
        const at = (2 - channel) * HEIGHT * columns + target;
        planes[at] = (planes[at] ?? 0) + (upper * (1 - down) + lower * down) * weight;
      }
    }
  }
  return planes;
}

let latinClasses: number[] | undefined;

function decodeSteps(likelihoods: Float32Array, alphabet: string[]) {
  latinClasses ??= alphabet.flatMap((character, index) => (LATIN.test(character) ? [index] : []));
  let [text, sum, count, previous, space] = ["", 0, 0, 0, 0];
  for (let offset = 0; offset < likelihoods.length; offset += alphabet.length) {
    const step = likelihoods.subarray(offset, offset + alphabet.length);
    const spaceHere = step.at(-1) ?? 0;
    let [best, most] = [0, Math.max(step[0] ?? 0, spaceHere)];
    for (const index of latinClasses) {
      if ((step[index] ?? 0) > most) [best, most] = [index, step[index] ?? 0];
    }
    if (best !== 0 && best !== previous) {
      text += (text && space >= SPACE_LIKELIHOOD ? " " : "") + alphabet[best];
      sum += most;
      count++;
      space = 0;
    } else space = Math.max(space, spaceHere);
    previous = best;
  }
  return { text, score: count ? sum / count : 0 };
}

export async function recognize(image: Raster, box: Box): Promise<ReadLine> {
  const { recognizer, alphabet } = await loadModels();
  const natural = Math.round((HEIGHT * box.width) / box.height / 8) * 8;
  const columns = Math.max(NARROWEST, Math.min(WIDEST, natural));
  const likelihoods = await infer(recognizer, cutOut(image, box, columns), columns, HEIGHT);
  return { ...decodeSteps(likelihoods, alphabet), box };
}
