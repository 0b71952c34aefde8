import type { Box } from "../boxes";
import { cutOut, inkOf, STRIP_HEIGHT } from "./cut-out";
import { infer, loadModels } from "./models";
import type { Raster } from "./raster";

export interface Glyph {
  character: string;
  likelihood: number;
  /** The runner-up, when it had a chance. */
  other?: string;
  /** How likely the model thought a space in front of it. */
  space: number;
  /** The widest blank in front of it, in pixels of the strip. */
  gap: number;
}

export interface ReadLine {
  glyphs: Glyph[];
  box: Box;
  score: number;
  ink: [number, number, number];
}

/** The model gives one step for this many columns. */
const STEP = 8;
const NARROWEST = 32;
const WIDEST = 1600;
const STRETCH = 0.85;
const HAS_A_CHANCE = 0.02;
const LATIN = /^[!-~¡¿£€°·•À-ÿ–—‘’“”（），：！？]$/;

let latinClasses: number[] | undefined;

function widestBlank(inked: boolean[], from: number, to: number): number {
  let [widest, run] = [0, 0];
  for (let x = from; x < to; x++) {
    run = inked[x] ? 0 : run + 1;
    widest = Math.max(widest, run);
  }
  return widest;
}

/** The likeliest Latin character at each step, without the blanks and repeats between them. */
function decodeSteps(likelihoods: Float32Array, alphabet: string[], inked: boolean[]): Glyph[] {
  latinClasses ??= alphabet.flatMap((character, index) => (LATIN.test(character) ? [index] : []));
  const glyphs: Glyph[] = [];
  let [previous, space, previousColumn] = [0, 0, 0];
  for (let offset = 0; offset < likelihoods.length; offset += alphabet.length) {
    const of = (index: number) => likelihoods[offset + index] ?? 0;
    const spaceHere = of(alphabet.length - 1);
    const contenders = of(0) > 0.5 ? [] : latinClasses.filter((index) => of(index) > HAS_A_CHANCE);
    const [best = 0, second] = contenders.sort((a, b) => of(b) - of(a));
    const current = of(best) > Math.max(of(0), spaceHere) ? best : 0;
    const column = (offset / alphabet.length + 0.5) * STEP;
    if (current !== 0 && current !== previous) {
      const gap = widestBlank(inked, previousColumn, column);
      const character = alphabet[current] ?? "";
      glyphs.push({
        character,
        likelihood: of(current),
        other: second ? alphabet[second] : undefined,
        space,
        gap,
      });
      [space, previousColumn] = [0, column];
    } else space = Math.max(space, spaceHere);
    previous = current;
  }
  return glyphs;
}

/** `stretch` widens or narrows the lettering before it is read. */
export async function recognize(image: Raster, box: Box, stretch = STRETCH): Promise<ReadLine> {
  const { recognizer, alphabet } = await loadModels();
  const natural = Math.round((stretch * STRIP_HEIGHT * box.width) / box.height / STEP) * STEP;
  const strip = cutOut(image, box, Math.max(NARROWEST, Math.min(WIDEST, natural)));
  const { ink, inked } = inkOf(strip);
  const likelihoods = await infer(recognizer, strip.planes, strip.columns, STRIP_HEIGHT);
  const glyphs = decodeSteps(likelihoods, alphabet, inked);
  const score =
    glyphs.reduce((sum, { likelihood }) => sum + likelihood, 0) / Math.max(1, glyphs.length);
  return { glyphs, box, score, ink };
}
