// What is stored, and how each released format becomes the next. Upgrades are only ever appended.
import { challengeSchema } from '@/lib/model/challenge';
import { measuredRepSchema, sessionSchema, sessionWithRepsSchema } from '@/lib/model/session';
import { settingsSchema, type Settings } from '@/lib/model/settings';
import { defineKind, type Upgrade } from './kind';

const sessionUpgrades: Upgrade[] = [
  // 2: the partial reps are grouped and gain `outOfView`; `utcOffsetMin` is unknown.
  (row) => row.slice(0, 9).concat([[row[9], row[10], row[11], 0]], row.slice(12), null),
];

export const sessionKind = defineKind(sessionSchema, sessionUpgrades);

export const repKind = defineKind(measuredRepSchema, []);

/** A draft, or a set in a backup. Its format follows the session's. */
export const setKind = defineKind(
  sessionWithRepsSchema,
  sessionUpgrades.map((upgrade) => ([session, ...rest]) => [
    Array.isArray(session) ? upgrade(session) : session,
    ...rest,
  ]),
);

export const challengeKind = defineKind(challengeSchema, [
  // 2: `id` is stored, and `provisional` is new.
  (row) => [`${row[0]}:${row[2]}`, ...row, false],
]);

const unchanged = <Row>(row: Row) => row;

/** One named setting a row, so that a bad one costs no other. */
export const settingKind = defineKind(
  settingsSchema.partial(),
  // 2: `severalSets`, `lenientCount` and `lenientHintShown` may appear.
  [unchanged],
  { pack: unchanged, unpack: unchanged },
);

export const settingRowsOf = (settings: Partial<Settings>): Partial<Settings>[] =>
  Object.entries(settings).map(([name, value]) => ({ [name]: value }));
