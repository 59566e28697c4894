/** A stored collection, or one month of the sessions. */
export interface DataPart {
  part: 'sessions' | 'reps' | 'drafts' | 'challenges' | 'settings';
  /** `yyyy-MM`. Absent for sessions when not even the list of months could be read. */
  month?: string;
}

export type StorageProblem = DataPart &
  (
    | /** The text was corrupt. A copy of it is kept, and so many of its records were rescued. */
      { fault: 'damaged'; rescued: number }
      /** A read failed or never returned. The key is left as it is. */
    | { fault: 'unreadable'; cause: unknown }
    /** A later release wrote the key. It is left as it is. */
    | { fault: 'newer' }
  );

/** Its records still exist, but are missing from what was read. */
export const isUnread = ({ fault }: StorageProblem): boolean => fault !== 'damaged';

/** Another read may work. */
export const isUnreadable = ({ fault }: StorageProblem): boolean => fault === 'unreadable';

export const isSameProblem = (a: StorageProblem, b: StorageProblem): boolean =>
  a.fault === b.fault && a.part === b.part && a.month === b.month;

/** A change was refused, because it needs data that could not be read. */
export class UnreadError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The stored ${problem.part} have not been read.`, { cause: problem });
  }
}
