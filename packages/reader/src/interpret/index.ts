import type { EventCandidate, Evidence, Line, ReadOptions } from "../types";
import { toCandidate } from "./candidates";
import { contextFor } from "./context";
import { type Draft, draftFrom, draftFromStated } from "./drafts";
import { withDayNumbers } from "./day-numbers";
import { draftsFrom } from "./line-ups";
import { mergeInputs, withCaption } from "./merge";
import { type Passage, toPassages } from "./passages";

const QR_LINK_SCORE = 3;
const LONGEST_DESCRIPTION = 3000;

export function linesOf(text: string): Line[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).map((line) => ({ text: line }));
}

function statedDrafts({ stated, input }: Evidence, options: ReadOptions): Draft[] {
  return stated.map((event) => {
    const lines = linesOf(event.description?.slice(0, LONGEST_DESCRIPTION) ?? "");
    const passages = toPassages(lines, { input, from: event.from });
    return draftFromStated(event, input, draftFrom(passages, contextFor(passages, [], options)));
  });
}

function writtenDrafts(
  evidence: Evidence,
  passages: Passage[],
  everything: Passage[],
  options: ReadOptions,
): Draft[] {
  const { input, image, imageUrl, postedAt } = evidence;
  const context = contextFor(passages, everything, { ...options, now: postedAt ?? options.now });
  const qrLinks = (image?.qrLinks ?? []).map((value) => ({
    value,
    score: QR_LINK_SCORE,
    origin: { input, from: "qr" as const, text: value },
  }));
  return draftsFrom(withDayNumbers(passages, context), context).map((draft) => ({
    ...draft,
    ticket_url: [...qrLinks, ...draft.ticket_url],
    poster: image?.poster ?? (imageUrl ? { url: imageUrl } : null),
  }));
}

/** The events that a share's evidence describes, read together. */
export function interpret(share: Evidence[], options: ReadOptions): EventCandidate[] {
  const passages = share.map(({ lines, input, image }) =>
    toPassages(lines, { input, from: image ? "image" : "text" }),
  );
  const drafts = share.map((evidence, index) =>
    evidence.stated.length > 0
      ? statedDrafts(evidence, options)
      : writtenDrafts(evidence, passages[index] ?? [], passages.flat(), options),
  );
  for (const [index, { isCaption }] of share.entries()) {
    if (isCaption)
      drafts.splice(index - 1, 2, withCaption(drafts[index - 1] ?? [], drafts[index] ?? []), []);
  }
  return mergeInputs(drafts).map((draft) => toCandidate(draft, options.venues ?? []));
}
