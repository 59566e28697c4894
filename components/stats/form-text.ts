import { REASON_TITLES } from '@/lib/summary/partial-reps';
import { formatNumber, formatPercent, plural } from '@/lib/locale/numbers';
import type { Form, FormChange } from '@/lib/stats/form';

/** Less is within what the camera's frame rate can tell apart. */
const EVEN_WITHIN = 0.03;

function slowdownText(slowdown: number): string {
  if (Math.abs(slowdown) < EVEN_WITHIN) return 'Even';
  return `${formatPercent(Math.abs(slowdown))} ${slowdown > 0 ? 'slower' : 'faster'}`;
}

interface Measure {
  label: string;
  /** Null when it was not measured. */
  text: (form: Form) => string | null;
  judgedAs?: keyof FormChange;
}

export const MEASURES: Measure[] = [
  {
    label: 'Attempts counted',
    // 100% is kept for a period without a miss.
    text: ({ attempts: { countedShare } }) =>
      formatPercent(countedShare < 1 ? Math.min(countedShare, 0.99) : 1),
    judgedAs: 'counted',
  },
  {
    label: 'Commonest miss',
    text: ({ attempts: { commonestMiss } }) =>
      commonestMiss ? REASON_TITLES[commonestMiss.reason] : 'None',
  },
  {
    label: 'Depth',
    text: ({ motion }) => motion && `${formatNumber(motion.depthDeg)}°`,
    judgedAs: 'depth',
  },
  { label: 'Tempo', text: ({ motion }) => motion && `${formatNumber(motion.secondsPerRep, 1)} s` },
  {
    label: 'Last reps vs first',
    text: ({ motion }) =>
      motion && motion.slowdown !== null ? slowdownText(motion.slowdown) : null,
  },
];

/** "From 412 attempts in 54 sets; depth and tempo from 30 of those sets." */
export function sourceOf({ attempts, motion }: Form): string {
  const source = `From ${plural(attempts.total, 'attempt')} in ${plural(attempts.sets, 'set')}`;
  return motion && motion.sets < attempts.sets
    ? `${source}; depth and tempo from ${formatNumber(motion.sets)} of those sets.`
    : `${source}.`;
}

export function formVerdict({ counted, depth }: FormChange) {
  const findings = [
    counted !== 0 && `${counted > 0 ? 'more' : 'fewer'} of your attempts counted`,
    depth !== 0 && `your reps were ${depth > 0 ? 'deeper' : 'shallower'}`,
  ].filter(Boolean);
  if (findings.length === 0) {
    const detail = 'No clear change from the period before.';
    return { kind: 'steady', title: 'Form is steady', detail } as const;
  }
  const overall = counted + depth;
  const detail = `Against the period before, ${findings.join(overall === 0 ? ' but ' : ' and ')}.`;
  if (overall === 0) return { kind: 'steady', title: 'Form is mixed', detail } as const;
  return overall > 0
    ? ({ kind: 'up', title: 'Form is improving', detail } as const)
    : ({ kind: 'down', title: 'Form is slipping', detail } as const);
}
