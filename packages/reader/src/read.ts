import { readDocument } from "./documents";
import { interpret, linesOf } from "./interpret";
import { LIMITS } from "./limits";
import { imageFormat } from "./sniff";
import {
  type Evidence,
  type InputProblem,
  type ReaderInput,
  type Reading,
  type ReadOptions,
  UnreadableInput,
} from "./types";

function decodeText(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  if (!text.slice(0, 1024).includes("\0") && !text.startsWith("%PDF")) return text;
  throw new UnreadableInput(
    "unsupported",
    "This is not a JPEG, PNG, WebP or HEIC image, a web page, a calendar or text.",
  );
}

async function evidenceOf(
  source: ReaderInput,
  input: number,
  options: ReadOptions,
): Promise<Evidence[]> {
  const format = "bytes" in source && imageFormat(source.bytes);
  if (format) {
    if (source.bytes.length > LIMITS.imageBytes) {
      throw new UnreadableInput(
        "too_large",
        `This image is larger than ${LIMITS.imageBytes / 2 ** 20} MB.`,
      );
    }
    const { readImage } = await import("./image");
    return readImage(source.bytes, format, input);
  }
  const text = "text" in source ? source.text : decodeText(source.bytes);
  if (!text.trim()) throw new UnreadableInput("empty", "This is empty.");
  const url = "url" in source ? source.url : undefined;
  const document = readDocument(text, { input, url, now: options.now, zone: options.zone });
  if (document) return [document];
  if (text.length > LIMITS.textCharacters) {
    throw new UnreadableInput(
      "too_large",
      `This text is longer than ${LIMITS.textCharacters.toLocaleString("en-US")} characters.`,
    );
  }
  return [{ input, stated: [], lines: linesOf(text) }];
}

/** Reads one share. An input that cannot be read is reported, and the others are still read. */
export async function read(inputs: ReaderInput[], options: ReadOptions): Promise<Reading> {
  const evidence: Evidence[] = [];
  const problems: InputProblem[] = [];
  const readingSoFar = (): Reading => ({
    events: interpret(evidence, options),
    problems: [...problems],
    pageImages: evidence.flatMap(({ input, imageUrl }) =>
      imageUrl ? [{ input, url: imageUrl }] : [],
    ),
  });
  let reading: Reading | undefined;
  for (const [input, source] of inputs.entries()) {
    try {
      evidence.push(...(await evidenceOf(source, input, options)));
    } catch (error) {
      if (!(error instanceof UnreadableInput)) throw error;
      problems.push({ input, code: error.code, message: error.message });
    }
    options.onProgress?.((reading = readingSoFar()));
  }
  return reading ?? readingSoFar();
}

/** Loads the OCR models ahead of the first image. */
export async function warmUp(): Promise<void> {
  const { loadEverything } = await import("./image");
  await loadEverything();
}
