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
    "This is not a JPEG, PNG, WebP or HEIC image, a web page, a calendar or UTF-8 text.",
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
  const started = new Map<number, Promise<PromiseSettledResult<Evidence[]>[]>>();
  const start = (input: number) => {
    const source = inputs[input];
    if (source && !started.has(input))
      started.set(input, Promise.allSettled([evidenceOf(source, input, options)]));
    return started.get(input);
  };
  for (const input of inputs.keys()) {
    // The next image is decoded and searched while this one's lines are read.
    const [current] = [start(input), start(input + 1)];
    const [result] = (await current) ?? [];
    if (result?.status === "fulfilled") evidence.push(...result.value);
    else if (result?.reason instanceof UnreadableInput) {
      problems.push({ input, code: result.reason.code, message: result.reason.message });
    } else throw result?.reason;
    options.onProgress?.((reading = readingSoFar()));
  }
  return reading ?? readingSoFar();
}

/** Loads the OCR models ahead of the first image. */
export async function warmUp(): Promise<void> {
  const { loadEverything } = await import("./image");
  await loadEverything();
}
