/** Of the first and last word. Asides in brackets and emoji count only when there is nothing else. */
export function initialsOf(name: string): string {
  const words = name.split(/[\s._-]+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  const ends = words.length > 1 ? [words[0], words.at(-1)] : [words[0] ?? name];
  return ends
    .map((word = "") => [...word][0])
    .join("")
    .toUpperCase();
}
