// The same fit with some people left out, which is the only fair way to score those people.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createRepCounter } from '@/lib/counting/counter';
import shipped from '@/lib/counting/recogniser/networks.json';
import { createRecogniser } from '@/lib/counting/recogniser/recogniser';
import type { Exercise } from '@/lib/exercises';
import type { Row } from './dataset';
import { fitNetworks, type Networks } from './fit';

const FILE = '.cache/held-out.json';
const FOLDS = 8;

interface HeldOut {
  /** Fitted on all rows in the same run. */
  whole: Networks;
  folds: Networks[];
}

export async function writeHeldOut(rows: Row[], whole: Networks): Promise<void> {
  const folds: Networks[] = [];
  for (let fold = 0; fold < FOLDS; fold++) {
    folds.push(
      await fitNetworks(rows.filter(({ group }) => group === null || group % FOLDS !== fold)),
    );
  }
  mkdirSync(path.dirname(FILE), { recursive: true });
  writeFileSync(FILE, JSON.stringify({ whole, folds } satisfies HeldOut));
}

/** Returns, for any group, a maker of counters that were fitted without it. */
export function readHeldOut() {
  const heldOut: HeldOut | null = existsSync(FILE) ? JSON.parse(readFileSync(FILE, 'utf8')) : null;
  if (!heldOut || JSON.stringify(heldOut.whole) !== JSON.stringify(shipped))
    throw new Error(
      "There are no held-out networks for the app's recogniser. Run `npm run train`.",
    );
  return (group: number) => (exercise: Exercise) =>
    createRepCounter(exercise, () =>
      createRecogniser(exercise, heldOut.folds[group % FOLDS][exercise.id]),
    );
}
