// Writes small TFLite models. The numbers are field slots and enum values of TFLite's schema.fbs.
import { Builder } from 'flatbuffers';

const TENSOR_TYPES = { float32: 0, int32: 2, uint8: 3 };
const OPERATORS = {
  add: { code: 0, optionsType: 11 },
  floor: { code: 8, optionsType: 0 },
  fullyConnected: { code: 9, optionsType: 8 },
  multiply: { code: 18, optionsType: 21 },
  gather: { code: 36, optionsType: 23 },
  cast: { code: 53, optionsType: 0 },
  maximum: { code: 55, optionsType: 0 },
  minimum: { code: 57, optionsType: 0 },
};
const CLAMP_TO_UNIT_ACTIVATION = 2;
const SCHEMA_VERSION = 3;
const MAX_FIELDS = 8;

type TensorType = keyof typeof TENSOR_TYPES;
export type OperatorName = keyof typeof OPERATORS;
type Field = { byte: number } | { int: number } | { offset: number } | null;

export class GraphBuilder {
  private readonly builder = new Builder();
  // Buffer 0 is the empty one of all tensors that hold no constant.
  private readonly buffers = [this.table([])];
  private readonly tensors: number[] = [];
  private readonly operators: number[] = [];
  private readonly inputs: number[] = [];

  input(shape: number[], type: TensorType = 'float32'): number {
    const tensor = this.tensor(shape, type);
    this.inputs.push(tensor);
    return tensor;
  }

  constant(value: number): number {
    this.builder.startVector(1, Float32Array.BYTES_PER_ELEMENT, 16);
    this.builder.addFloat32(value);
    this.buffers.push(this.table([{ offset: this.builder.endVector() }]));
    return this.tensor([1], 'float32', this.buffers.length - 1);
  }

  /** Returns the result's tensor. `clamp` fuses a limit of -1 to 1 into the operator. */
  apply(
    name: OperatorName,
    operands: number[],
    result: { shape: number[]; type?: TensorType; clamp?: boolean },
  ): number {
    const output = this.tensor(result.shape, result.type ?? 'float32');
    const { optionsType } = OPERATORS[name];
    const options = result.clamp ? [{ byte: CLAMP_TO_UNIT_ACTIVATION }] : [];
    this.operators.push(
      this.table([
        { int: Object.keys(OPERATORS).indexOf(name) },
        this.integers(operands),
        this.integers([output]),
        { byte: optionsType },
        optionsType ? { offset: this.table(options) } : null,
      ]),
    );
    return output;
  }

  finish(output: number): Uint8Array {
    const graph = this.table([
      this.tables(this.tensors),
      this.integers(this.inputs),
      this.integers([output]),
      this.tables(this.operators),
    ]);
    const codes = Object.values(OPERATORS).map(({ code }) =>
      this.table([{ byte: code }, null, { int: 1 }, { int: code }]),
    );
    const model = this.table([
      { int: SCHEMA_VERSION },
      this.tables(codes),
      this.tables([graph]),
      null,
      this.tables(this.buffers),
    ]);
    this.builder.finish(model, 'TFL3');
    return this.builder.asUint8Array();
  }

  private tensor(shape: number[], type: TensorType, buffer = 0): number {
    // The phone's runtime keys its output buffers by name.
    const name = this.builder.createString(`tensor${this.tensors.length}`);
    this.tensors.push(
      this.table([
        this.integers(shape),
        { byte: TENSOR_TYPES[type] },
        { int: buffer },
        { offset: name },
      ]),
    );
    return this.tensors.length - 1;
  }

  /** A field's place in the list is its slot. */
  private table(fields: Field[]): number {
    this.builder.startObject(MAX_FIELDS);
    fields.forEach((field, slot) => {
      if (!field) return;
      if ('byte' in field) this.builder.addFieldInt8(slot, field.byte, 0);
      else if ('int' in field) this.builder.addFieldInt32(slot, field.int, 0);
      else this.builder.addFieldOffset(slot, field.offset, 0);
    });
    return this.builder.endObject();
  }

  private vector(items: number[], add: (item: number) => void): Field {
    this.builder.startVector(4, items.length, 4);
    items.toReversed().forEach(add);
    return { offset: this.builder.endVector() };
  }

  private integers(values: number[]): Field {
    return this.vector(values, (value) => this.builder.addInt32(value));
  }

  private tables(offsets: number[]): Field {
    return this.vector(offsets, (offset) => this.builder.addOffset(offset));
  }
}
