type AnyFunction = (...args: never[]) => unknown;

/** What the worklets Babel plugin adds to a function. */
interface Worklet extends AnyFunction {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

interface Runtime {
  evaluate(source: string): AnyFunction;
  /** Objects and functions that the phone shares between threads instead of copying. */
  shared: readonly unknown[];
}

const isWorklet = (value: unknown): value is Worklet =>
  typeof value === 'function' && '__initData' in value;

/**
 * Rebuilds a worklet as a phone's frame thread does: from its source text and copies of what it
 * captured. Throws on anything that would not survive the journey.
 */
export function unpackWorklet<Value>(value: Value, runtime: Runtime, path = 'worklet'): Value {
  if (runtime.shared.includes(value)) return value;
  if (value === undefined) throw new Error(`${path} is captured before it is defined.`);
  if (isWorklet(value)) {
    const __closure = unpackWorklet(value.__closure, runtime, path);
    return runtime.evaluate(`(${value.__initData.code}\n)`).bind({ __closure }) as Value;
  }
  if (typeof value === 'function') throw new Error(`${path} lacks the 'worklet' directive.`);
  if (typeof value !== 'object' || value === null) return value;
  const copy = (Array.isArray(value) ? [] : {}) as Record<string, unknown>;
  for (const [key, item] of Object.entries(value)) {
    copy[key] = unpackWorklet(item, runtime, `${path}.${key}`);
  }
  return copy as Value;
}
