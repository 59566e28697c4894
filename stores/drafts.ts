// Checkpoints of unsaved sets: one draft a set, which outlives the app being killed.
import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { countOf, type Draft, type Session } from '@/lib/model/session';
import { createSerialQueue } from '@/lib/storage/serial-queue';
import { sessionStore } from './storage';

const RETRY_MS = 3000;

type Sets = readonly Draft[];
/** A draft's new content, or why it is to be removed. */
type Change = Draft | 'saved' | 'discarded';

interface DraftsState {
  /** The sets of the workout under way. */
  running: Sets;
  /** The sets of interrupted workouts, oldest first. */
  offered: Sets;
  /** What storage has yet to take, by session id. */
  unwritten: Record<string, Change>;
  /** False from a failed checkpoint until it has been stored. */
  stored: boolean;
  /** A discarded set is still in storage, and the user has yet to be told. */
  discardFailed: boolean;
}

export const useDrafts = create<DraftsState>(() => ({
  running: [],
  offered: [],
  unwritten: {},
  stored: true,
  discardFailed: false,
}));
const { getState: get, setState: set } = useDrafts;

const idOf = ({ session }: Draft) => session.id;
const without = (sets: Sets, others: Sets) =>
  sets.filter((one) => !others.some((other) => idOf(other) === idOf(one)));
const oldestFirst = (sets: Sets) =>
  [...sets].sort((a, b) => Date.parse(a.session.startedAt) - Date.parse(b.session.startedAt));
const isSet = (change: Change) => typeof change === 'object';

let retry: ReturnType<typeof setTimeout> | undefined;

const flush = createSerialQueue()(async () => {
  clearTimeout(retry);
  const failed: Change[] = [];
  for (const [id, change] of Object.entries(get().unwritten)) {
    try {
      await (isSet(change) ? sessionStore.saveDraft(change) : sessionStore.deleteDraft(id));
      const { [id]: latest, ...others } = get().unwritten;
      if (latest === change) set({ unwritten: others });
    } catch (error) {
      noteFault('Checkpoint', error);
      failed.push(change);
    }
  }
  set({ stored: !failed.some(isSet) });
  if (failed.length > 0) retry = setTimeout(flush, RETRY_MS);
});

function queue(sets: Sets, removal?: Exclude<Change, object>) {
  const changes = Object.fromEntries(sets.map((one) => [idOf(one), removal ?? one]));
  set({ unwritten: { ...get().unwritten, ...changes } });
}

async function close(sets: Sets, as: Exclude<Change, object>) {
  set({ running: without(get().running, sets), offered: without(get().offered, sets) });
  queue(sets, as);
  await flush();
  if (Object.values(get().unwritten).includes('discarded')) set({ discardFailed: true });
}

/** A draft outlives its set's save if the app is killed between the two. */
const isWorthOffering = ({ session: draft }: Draft, sessions: readonly Session[]) =>
  countOf(draft) > 0 && !sessions.some(({ id }) => id === draft.id);

/** None of these rejects: a write that fails is tried again until it works. */
export const drafts = {
  /** Takes all unsaved sets of the running workout, and rewrites each that is a new object. */
  keep(running: Sets) {
    const before = get().running;
    set({ running });
    queue(without(before, running), 'discarded');
    queue(running.filter((one) => !before.includes(one)));
    void flush();
  },

  /** By default, the running workout. */
  discard: (sets: Sets = get().running) => close(sets, 'discarded'),

  /** The sets are in the history now. */
  release: (sets: Sets) => close(sets, 'saved'),

  /** The running workout has lost its screens. */
  offerBack() {
    const { running, offered } = get();
    set({ running: [], offered: oldestFirst([...without(offered, running), ...running]) });
  },

  /** Offers what storage holds, brought up to date with what it has yet to take. */
  offerStored(stored: Sets, sessions: readonly Session[]) {
    const { unwritten, running } = get();
    const unchanged = stored.filter((one) => !(idOf(one) in unwritten));
    const all = without([...unchanged, ...Object.values(unwritten).filter(isSet)], running);
    const offered = oldestFirst(all.filter((one) => isWorthOffering(one, sessions)));
    set({ offered });
    queue(without(all, offered), 'saved');
    void flush();
  },

  /** Storage is about to be cleared. */
  forget: () => set(useDrafts.getInitialState()),
};
