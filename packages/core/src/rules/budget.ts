const FREE = /\b(?:free|gratis|gratuit[oa]|no cover|sin cover|entrada libre)\b/i;
const AMOUNT = String.raw`(\d{1,3}(?:,\d{3})+|\d{1,6})(?:\.\d\d?)?`;
const DOLLARS = new RegExp(
  String.raw`(?:\$|usd)\s?${AMOUNT}|(?<![\d,.])${AMOUNT}\s?(?:\$(?!\d)|usd|dollars|d[oó]lares)|^${AMOUNT}(?:\s?-\s?\d+)?$`,
  "gi",
);
const LEVEL_ENDS_AT_DOLLARS = [15, 35, 75, Infinity];

/** 1 to 4, from the cheapest way in; null when the text names no price. */
export function budgetLevel(priceText: string | null | undefined): number | null {
  const text = priceText?.trim();
  if (!text) return null;
  if (/^\${1,4}$/.test(text)) return text.length;
  const amounts = [...text.matchAll(DOLLARS)].map((match) =>
    Number((match[1] ?? match[2] ?? match[3] ?? "").replaceAll(",", "")),
  );
  // "$40, free parking" is not free.
  const free = text.search(FREE) === 0 || (amounts.length === 0 && FREE.test(text));
  if (free) return 1;
  if (amounts.length === 0) return null;
  return LEVEL_ENDS_AT_DOLLARS.findIndex((end) => Math.min(...amounts) < end) + 1;
}
