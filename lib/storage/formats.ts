// Every released format of each stored record, and the step from each to the next.
// The order of a schema's fields is the order of its row.
import * as z from 'zod';
import { shiftDay } from '@/lib/calendar/days';
import { challengeSchema, type Challenge } from '@/lib/model/challenge';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import {
  draftSchema,
  measuredRepSchema,
  sessionSchema,
  sessionWithRepsSchema,
  type Session,
} from '@/lib/model/session';
import { settingsSchema, type Settings } from '@/lib/model/settings';
import { firstFormat, nextFormat } from './codec';
import { PLAIN_JSON } from './row-layout';

const sessionV2 = sessionSchema.omit({
  variation: true,
  source: true,
  lenientReps: true,
  hasTimeOfDay: true,
});
type SessionV2 = z.infer<typeof sessionV2>;

const { partials, targetReps, cameraFacing, note } = sessionV2.shape;
const sessionV1 = sessionV2
  .omit({ partials: true, targetReps: true, cameraFacing: true, note: true, utcOffsetMin: true })
  .extend({ ...partials.omit({ outOfView: true }).shape, targetReps, cameraFacing, note });
type SessionV1 = z.infer<typeof sessionV1>;

const groupPartials = ({ tooShallow, notStraightened, tooFast, ...old }: SessionV1): SessionV2 => ({
  ...old,
  partials: { tooShallow, notStraightened, tooFast, outOfView: 0 },
  utcOffsetMin: null,
});

const addVariationAndSource = (old: SessionV2): Session => ({
  ...old,
  variation: 'full',
  source: 'camera',
  lenientReps: 0,
  hasTimeOfDay: true,
});

const sessionCodecV2 = nextFormat(firstFormat(sessionV1), groupPartials, sessionV2);
export const sessionCodec = nextFormat(sessionCodecV2, addVariationAndSource, sessionSchema);

export const repCodec = firstFormat(measuredRepSchema);

const onSession =
  <Old, New>(upgrade: (old: Old) => New) =>
  <Reps>({ session, reps }: { session: Old; reps: Reps }) => ({ session: upgrade(session), reps });

const setCodecV2 = nextFormat(
  firstFormat(sessionWithRepsSchema.extend({ session: sessionV1 })),
  onSession(groupPartials),
  sessionWithRepsSchema.extend({ session: sessionV2 }),
);
/** A set in a backup. */
export const setCodec = nextFormat(
  setCodecV2,
  onSession(addVariationAndSource),
  sessionWithRepsSchema,
);
export const draftCodec = nextFormat(setCodecV2, onSession(addVariationAndSource), draftSchema);

const challengeV1 = challengeSchema.omit({ id: true, createdOn: true });
type ChallengeV1 = z.infer<typeof challengeV1>;

const challengeV2 = challengeSchema.omit({ createdOn: true }).extend({ provisional: z.boolean() });
type ChallengeV2 = z.infer<typeof challengeV2>;

const addIdAndProvisional = (old: ChallengeV1): ChallengeV2 => ({
  id: `${old.weekStart}:${old.templateId}`,
  ...old,
  provisional: false,
});

/** The day was not stored. The last one that left room for the active days keeps their target. */
const replaceProvisionalWithCreatedOn = ({ provisional: _, ...old }: ChallengeV2): Challenge => ({
  ...old,
  createdOn:
    old.metric === 'activeDays'
      ? shiftDay(old.weekEnd, 1 - Math.min(old.target, 7))
      : old.weekStart,
});

export const challengeCodec = nextFormat(
  nextFormat(firstFormat(challengeV1), addIdAndProvisional, challengeV2),
  replaceProvisionalWithCreatedOn,
  challengeSchema,
);

const settingV2 = settingsSchema
  .omit({ variation: true, restSec: true, goals: true, lastBackup: true, offlineNoticeShown: true })
  .extend({ targets: z.partialRecord(z.enum(EXERCISE_IDS), z.int().min(0).nullable()) })
  .partial();
type SettingV2 = z.infer<typeof settingV2>;

const settingV1 = settingV2.omit({ severalSets: true, lenientCount: true, lenientHintShown: true });

const allowSeveralSetsAndLenient = (old: z.infer<typeof settingV1>): SettingV2 => old;

function nestTargetsUnderFull({ targets, ...old }: SettingV2): Partial<Settings> {
  if (!targets) return old;
  const nested = Object.entries(targets).map(([exercise, full]) => [exercise, { full }]);
  return { ...old, targets: Object.fromEntries(nested) };
}

/** One named setting a row, so that a bad one costs no other. */
export const settingCodec = nextFormat(
  nextFormat(firstFormat(settingV1, PLAIN_JSON), allowSeveralSetsAndLenient, settingV2, PLAIN_JSON),
  nestTargetsUnderFull,
  settingsSchema.partial(),
  PLAIN_JSON,
);

export const settingRowsOf = (settings: Partial<Settings>): Partial<Settings>[] =>
  Object.entries(settings).map(([name, value]) => ({ [name]: value }));
