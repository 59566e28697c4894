/** Returns a wrapper. All functions wrapped by it run one at a time, in the order called. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Args extends unknown[], Result>(job: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const result = last.then(() => job(...args));
      last = result.catch(() => {});
      return result;
    };
}
