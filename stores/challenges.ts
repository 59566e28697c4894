// Keeps the challenges in step with the saved sets and the date.
import { create } from 'zustand';
import { rollOver, weekStartIn } from '@/lib/challenges/weeks';
import { noteFault } from '@/lib/diagnostics/last-fault';
import type { Challenge } from '@/lib/model/challenge';
import { isUnread } from '@/lib/storage/problems';
import type { StoredData } from '@/lib/storage/session-store';
import { useHistory } from './history';
import { useToday } from './now';
import { useSettings } from './settings';
import { sessionStore } from './storage';

/** Of every week, oldest first. `challengesOn(challenges, today)` gives this week's. */
export const useChallenges = create<{ challenges: Challenge[] }>(() => ({ challenges: [] }));

/** Progress is counted again at each launch, so only a new week or target is worth a write. */
const hasSameTargets = (challenges: Challenge[], others: Challenge[]) =>
  challenges.length === others.length &&
  challenges.every(({ id, target }, at) => id === others[at].id && target === others[at].target);

/** Follows the sets and the date from `stored` on, until the function that it returns is called. */
export function followChallenges(stored: StoredData, { writeNow }: { writeNow: boolean }) {
  const unreadParts = stored.problems.filter(isUnread).map(({ part }) => part);
  let current = stored.challenges;
  let unsaved = false;

  function recount() {
    const { sessions, unread } = useHistory.getState();
    const weekStartsOn =
      (unreadParts.includes('settings') ? weekStartIn(current) : undefined) ??
      useSettings.getState().settings.weekStartsOn;
    const unreadMonths = unread.map(({ month }) => month ?? '');
    const challenges = rollOver(current, sessions, useToday.getState(), weekStartsOn, unreadMonths);
    unsaved ||= !hasSameTargets(challenges, current);
    current = challenges;
    useChallenges.setState({ challenges });
  }

  /** Nothing waits for the write. If it fails, the next change or launch tries again. */
  function recountAndWrite() {
    recount();
    // A list that grew from an unread one must not replace it, even if it can be read by now.
    if (!unsaved || unreadParts.includes('challenges')) return;
    unsaved = false;
    sessionStore.saveChallenges(current).catch((error) => {
      noteFault('Challenges', error);
      unsaved = true;
    });
  }

  if (writeNow) recountAndWrite();
  else recount();
  const stops = [
    useHistory.subscribe(
      (state, before) => state.sessions !== before.sessions && recountAndWrite(),
    ),
    useToday.subscribe(recountAndWrite),
  ];
  return () => stops.forEach((stop) => stop());
}
