import { Text as NativeText } from "react-native";

/** `[from, to)` offsets into a text. */
export type Range = readonly [number, number];

/** Goes inside a Text, and highlights the ranges. */
export function MarkedText({ text, ranges = [] }: { text: string; ranges?: readonly Range[] }) {
  const pieces = [];
  let at = 0;
  for (const [start, to] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const from = Math.max(start, at);
    if (to <= from) continue;
    pieces.push(
      text.slice(at, from),
      <NativeText key={from} testID="match" className="bg-foreground/12 font-bold text-foreground">
        {text.slice(from, to)}
      </NativeText>,
    );
    at = to;
  }
  return <>{[...pieces, text.slice(at)]}</>;
}
