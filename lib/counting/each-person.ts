import type { Reading, RepCounter } from './reading';

/** More than the tracker watches at once. */
const REMEMBERED = 8;

/** Keeps people's movements apart while the tracker watches them in turn. */
export function countEachPerson(createCounter: () => RepCounter): RepCounter {
  /** The least recently seen comes first. */
  const counters = new Map<number | undefined, RepCounter>();
  let shownId: number | undefined;
  let shown: Reading | undefined;

  function counterOf(id: number | undefined): RepCounter {
    const counter = counters.get(id) ?? createCounter();
    counters.delete(id);
    counters.set(id, counter);
    if (counters.size > REMEMBERED) counters.delete(counters.keys().next().value);
    return counter;
  }

  return {
    read(frame) {
      if (!frame.aside) {
        shownId = frame.personId ?? shownId;
        return (shown = counterOf(shownId).read(frame));
      }
      const reading = counterOf(frame.personId).read(frame);
      // A full rep makes them the trainee. Anything less is a bystander's own business.
      return { ...(shown ?? reading), events: reading.events.filter(({ type }) => type === 'rep') };
    },
    restart() {
      for (const counter of counters.values()) counter.restart();
    },
  };
}
