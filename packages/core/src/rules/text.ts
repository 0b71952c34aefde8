const UNMARKED: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l" };

/** Lowercase words with single spaces: no accents, apostrophes or punctuation, and "&" as "and". */
export function fold(text: string): string {
  return text
    .replace(/['’‘`´ʼ™®]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/[ßæœøđł]/g, (letter) => UNMARKED[letter] ?? letter)
    .replace(/&/g, " and ")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

export function foldedWords(text: string): string[] {
  const folded = fold(text);
  return folded ? folded.split(" ") : [];
}
