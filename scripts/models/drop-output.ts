import { ByteBuffer } from 'flatbuffers';

// Field slots of TFLite's schema.fbs.
const MODEL_SUBGRAPHS = 2;
const SUBGRAPH_OUTPUTS = 2;
const SUBGRAPH_OPERATORS = 3;
const OPERATOR_INPUTS = 1;
const OPERATOR_OUTPUTS = 2;

/** A copy of a TFLite model without one output, and without the operators that only fed it. */
export function dropOutput(model: Uint8Array, outputIndex: number): Uint8Array {
  const file = new ByteBuffer(Uint8Array.from(model));

  /** The addresses of a vector field's items, which follow its length. */
  const itemsOf = (table: number, slot: number) => {
    const field = table + file.__offset(table, 4 + 2 * slot);
    const first = file.__vector(field);
    return Array.from({ length: file.__vector_len(field) }, (_, index) => first + 4 * index);
  };
  const integersOf = (table: number, slot: number) =>
    itemsOf(table, slot).map((item) => file.readInt32(item));
  const tablesOf = (table: number, slot: number) =>
    itemsOf(table, slot).map((item) => file.__indirect(item));
  const shorten = (items: number[], values: number[]) => {
    file.writeInt32(items[0] - 4, values.length);
    values.forEach((value, index) => file.writeInt32(items[index], value));
  };

  const [graph] = tablesOf(file.__indirect(0), MODEL_SUBGRAPHS);
  const outputs = integersOf(graph, SUBGRAPH_OUTPUTS).toSpliced(outputIndex, 1);
  const needed = new Set(outputs);
  const kept: number[] = [];
  for (const operator of tablesOf(graph, SUBGRAPH_OPERATORS).toReversed()) {
    if (!integersOf(operator, OPERATOR_OUTPUTS).some((tensor) => needed.has(tensor))) continue;
    for (const tensor of integersOf(operator, OPERATOR_INPUTS)) needed.add(tensor);
    kept.unshift(operator);
  }

  shorten(itemsOf(graph, SUBGRAPH_OUTPUTS), outputs);
  const operatorItems = itemsOf(graph, SUBGRAPH_OPERATORS);
  // A vector of tables holds offsets relative to each item's own address.
  shorten(
    operatorItems,
    kept.map((operator, index) => operator - operatorItems[index]),
  );
  return file.bytes();
}
