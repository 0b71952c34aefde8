import { sql, type Column, type InferColumnsDataTypes, type SQL } from "drizzle-orm";

/** The columns' values as one JSON array. */
export const packed = (columns: Record<string, Column>): SQL =>
  sql`json_build_array(${sql.join(Object.values(columns), sql`, `)})`;

/** Turns what `packed` gave back into a row. */
export function unpacker<Columns extends Record<string, Column>>(columns: Columns) {
  const fields = Object.entries(columns).map(([name, column]) => ({
    name,
    isDate: column.dataType === "date",
  }));
  return (values: unknown[]) => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ name, isDate }, index) => {
      const value = values[index];
      row[name] = isDate && typeof value === "string" ? new Date(value) : value;
    });
    return row as InferColumnsDataTypes<Columns>;
  };
}
