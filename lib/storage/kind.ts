import * as z from 'zod';

/** Turns a row of one format into a row of the next. Its result is checked, so it need not check. */
export type Upgrade = (row: unknown[]) => unknown[];

/** One sort of stored record. */
export interface Kind<Item> {
  /** The format that is written: one more than the number of upgrades. */
  format: number;
  toRow(item: Item): unknown;
  /** Undefined for a row that is not valid in that format. */
  fromRow(row: unknown, format: number): Item | undefined;
}

interface Layout {
  pack(value: unknown): unknown;
  unpack(row: unknown): unknown;
}

/** Objects become arrays of their fields in the schema's order, at a third of the size. */
function layoutOf(schema: z.core.$ZodType): Layout | undefined {
  if (schema instanceof z.ZodArray) {
    const element = layoutOf(schema.element);
    return (
      element && {
        pack: (list) => (list as unknown[]).map(element.pack),
        unpack: (list) => (Array.isArray(list) ? list.map(element.unpack) : undefined),
      }
    );
  }
  if (!(schema instanceof z.ZodObject)) return undefined;

  const names = Object.keys(schema.shape);
  const nested = names.map((name) => layoutOf(schema.shape[name]));
  return {
    pack: (record) =>
      names.map((name, column) => {
        const value = (record as Record<string, unknown>)[name];
        return nested[column] ? nested[column].pack(value) : value;
      }),
    unpack(row) {
      if (!Array.isArray(row) || row.length !== names.length) return undefined;
      const record: Record<string, unknown> = {};
      for (let column = 0; column < names.length; column++) {
        const layout = nested[column];
        record[names[column]] = layout ? layout.unpack(row[column]) : row[column];
      }
      return record;
    },
  };
}

export function defineKind<Item>(
  schema: z.ZodType<Item, Item>,
  upgrades: readonly Upgrade[],
  layout = layoutOf(schema)!,
): Kind<Item> {
  // A launch checks every session. Compiling halves the time of that in Hermes.
  const compiled = z.compile(schema);
  return {
    format: upgrades.length + 1,
    toRow: layout.pack,
    fromRow(row, format) {
      for (let step = format - 1; step < upgrades.length && Array.isArray(row); step++) {
        row = upgrades[step](row);
      }
      const item = layout.unpack(row);
      return z.validate(compiled, item) ? item : undefined;
    },
  };
}

/** The item as a later read will give it. Throws on one that a later read would refuse. */
export function asStored<Item>(item: Item, kind: Kind<Item>): Item {
  const stored = kind.fromRow(JSON.parse(JSON.stringify(kind.toRow(item))), kind.format);
  if (stored === undefined) throw new Error('The record is not valid.');
  return stored;
}
