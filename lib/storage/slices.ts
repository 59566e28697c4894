// Work on a whole history takes seconds on a phone, and `await` alone lets no tap or frame through.

const SLICE_ITEMS = 100;
const LONGEST_RUN_MS = 30;

/** Returns a function to await between steps. It lets the screen have a turn when one is due. */
export function createYielder() {
  let resumedAt = Date.now();
  return async () => {
    if (Date.now() - resumedAt < LONGEST_RUN_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    resumedAt = Date.now();
  };
}

/** The results of `work` on each slice of `items` in turn, as one list. */
export async function inSlices<Item, Result>(
  items: readonly Item[],
  work: (slice: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const yieldIfDue = createYielder();
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += SLICE_ITEMS) {
    results.push(...(await work(items.slice(start, start + SLICE_ITEMS))));
    await yieldIfDue();
  }
  return results;
}
