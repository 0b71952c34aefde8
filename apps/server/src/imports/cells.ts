import { WebUrl } from "@city-events/core";
import type { z } from "zod";
import type { Columns, Field } from "./columns";

/** Refuses one row, and leaves the rest of the file to load. */
export class BadRow extends Error {}

const NOTHING = /^(?:n\/a|#n\/a|null|none|nan|undefined|-+)$/i;
const NAMES: Field[] = ["title", "name", "venue"];

export const quoted = (text: string) =>
  `"${text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text}"`;

/** One row's cells by field, and what had to be left out of them. */
export class Cells {
  readonly warnings: string[] = [];

  constructor(
    private readonly columns: Columns,
    private readonly cells: string[],
  ) {}

  private all(field: Field): string[] {
    return (this.columns.get(field) ?? [])
      .map((column) => (this.cells[column] ?? "").replaceAll("\0", "").toWellFormed().trim())
      .filter((cell) => cell && (NAMES.includes(field) || !NOTHING.test(cell)));
  }

  text(field: Field): string {
    return this.all(field)[0] ?? "";
  }

  list(field: Field, separator: RegExp): string[] {
    const items = this.all(field).flatMap((cell) =>
      (/^\[.*\]$/.test(cell) ? cell.replace(/[[\]"']/g, "") : cell).split(separator),
    );
    return items.map((item) => item.trim()).filter(Boolean);
  }

  link(field: Field): string | undefined {
    const [text] = this.text(field).split(/\|(?=https?:)/);
    if (!text) return undefined;
    const link = /^(?:[\w-]+\.)+[a-z]{2,}\/|^www\./i.test(text) ? `https://${text}` : text;
    const { data } = WebUrl.safeParse(link);
    if (!data) this.warnings.push(`${field}: ${quoted(text)} is not a web link, and was left out.`);
    return data;
  }
}

/** Applies the same rules as a form does. */
export function checked<T>(
  rules: z.ZodType<T>,
  fields: unknown,
  names: Record<string, string> = {},
): T {
  const result = rules.safeParse(fields);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = String(issue?.path[0]);
  throw new BadRow(`${names[field] ?? field}: ${issue?.message}`);
}
