import * as z from 'zod';

/** How a record is written as a row of JSON. Neither function checks the fields' values. */
export interface RowLayout {
  pack(record: unknown): unknown;
  unpack(row: unknown): unknown;
}

const same = (value: unknown) => value;
export const PLAIN_JSON: RowLayout = { pack: same, unpack: same };

/** Objects become arrays of their fields in the schema's order, at a third of the size. */
export function layoutOf(schema: z.core.$ZodType): RowLayout {
  // JSON writes an absent element of an array as null.
  if (schema instanceof z.ZodOptional) return { pack: same, unpack: (cell) => cell ?? undefined };
  if (schema instanceof z.ZodArray) {
    const element = layoutOf(schema.element);
    return {
      pack: (list) => (list as unknown[]).map(element.pack),
      unpack: (list) => (Array.isArray(list) ? list.map(element.unpack) : undefined),
    };
  }
  if (!(schema instanceof z.ZodObject)) return PLAIN_JSON;

  const names = Object.keys(schema.shape);
  const fields = names.map((name) => layoutOf(schema.shape[name]));
  return {
    pack: (record) =>
      names.map((name, column) => fields[column].pack((record as Record<string, unknown>)[name])),
    unpack(row) {
      if (!Array.isArray(row) || row.length !== names.length) return undefined;
      const record: Record<string, unknown> = {};
      for (let column = 0; column < names.length; column++) {
        const layout = fields[column];
        record[names[column]] = layout === PLAIN_JSON ? row[column] : layout.unpack(row[column]);
      }
      return record;
    },
  };
}
