// Format 1: each record as a JSON array. docs/data.md lists the columns.
import * as z from 'zod';
import { CAMERA_FACINGS } from '@/lib/model/camera-facing';
import { CHALLENGE_METRICS, CHALLENGE_STATUSES, type Challenge } from '@/lib/model/challenge';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import type { MeasuredRep, Session, SessionWithReps } from '@/lib/model/session';
import { COUNTDOWNS_SEC, type Settings } from '@/lib/model/settings';

export interface RowCodec<Item> {
  encode(item: Item): unknown;
  /** Undefined for a row that is not valid. */
  decode(row: unknown): Item | undefined;
}

function codec<Row, Item>(
  schema: z.ZodType<Row>,
  toItem: (row: Row) => Item,
  toRow: (item: Item) => Row,
): RowCodec<Item> {
  return {
    encode: toRow,
    decode(row) {
      const parsed = schema.safeParse(row);
      return parsed.success ? toItem(parsed.data) : undefined;
    },
  };
}

/** In UTF-16 units. With the longest id, it bounds a session's row to about 5.4 KB. */
export const MAX_STORED_NOTE_LENGTH = 800;

const count = z.int().min(0);
const day = z.iso.date();
const moment = z.iso.datetime({ offset: true }).max(35);

const sessionRow = z.tuple([
  z.string().min(1).max(64),
  z.enum(EXERCISE_IDS),
  day,
  moment,
  moment,
  moment,
  count,
  count,
  z.int(),
  count,
  count,
  count,
  count.nullable(),
  z.enum(CAMERA_FACINGS),
  z.string().max(MAX_STORED_NOTE_LENGTH),
  count.optional(),
  z.number().nullable().optional(),
]);
type SessionRow = z.infer<typeof sessionRow>;

// Indexed, not destructured: Hermes runs the iterator protocol for each destructured row.
const toSession = (row: SessionRow): Session => ({
  id: row[0],
  exercise: row[1],
  day: row[2],
  startedAt: row[3],
  endedAt: row[4],
  createdAt: row[5],
  activeSeconds: row[6],
  reps: row[7],
  manualAdjust: row[8],
  partials: {
    tooShallow: row[9],
    notStraightened: row[10],
    tooFast: row[11],
    outOfView: row[15] ?? 0,
  },
  utcOffsetMin: row[16] ?? null,
  targetReps: row[12],
  cameraFacing: row[13],
  note: row[14],
});

const toSessionRow = (session: Session): SessionRow => [
  session.id,
  session.exercise,
  session.day,
  session.startedAt,
  session.endedAt,
  session.createdAt,
  Math.round(session.activeSeconds),
  session.reps,
  session.manualAdjust,
  session.partials.tooShallow,
  session.partials.notStraightened,
  session.partials.tooFast,
  session.targetReps,
  session.cameraFacing,
  session.note,
  session.partials.outOfView,
  session.utcOffsetMin,
];

// Compiled, because a launch checks every session: this halves its time in Hermes.
export const sessionRows = codec(z.compile(sessionRow), toSession, toSessionRow);

const repRow = z.tuple([z.number(), z.number(), z.number()]);
type RepRow = z.infer<typeof repRow>;

const rounded = (value: number, steps: number) => Math.round(value * steps) / steps;

const toRep = (row: RepRow): MeasuredRep => ({
  tSeconds: row[0],
  minAngle: row[1],
  durationSec: row[2],
});

const toRepRow = (rep: MeasuredRep): RepRow => [
  rounded(rep.tSeconds, 100),
  rounded(rep.minAngle, 10),
  rounded(rep.durationSec, 100),
];

export const repRows = codec(repRow, toRep, toRepRow);

/** JSON has no NaN, and one failed measurement must not keep a workout from being saved. */
export const storableReps = (reps: MeasuredRep[]): MeasuredRep[] =>
  reps.filter((rep) => Number.isFinite(rep.tSeconds + rep.minAngle + rep.durationSec));

const draftRow = z.tuple([sessionRow, z.array(repRow)]);

export const draftRows = codec<z.infer<typeof draftRow>, SessionWithReps>(
  draftRow,
  ([session, reps]) => ({ session: toSession(session), reps: reps.map(toRep) }),
  ({ session, reps }) => [toSessionRow(session), storableReps(reps).map(toRepRow)],
);

const challengeRow = z.tuple([
  day,
  day,
  z.string(),
  z.enum([...EXERCISE_IDS, 'any']),
  z.enum(CHALLENGE_METRICS),
  z.int().min(1),
  count,
  z.enum(CHALLENGE_STATUSES),
]);

export const challengeRows = codec<z.infer<typeof challengeRow>, Challenge>(
  challengeRow,
  ([weekStart, weekEnd, templateId, exercise, metric, target, progress, status]) => ({
    id: `${weekStart}:${templateId}`,
    weekStart,
    weekEnd,
    templateId,
    exercise,
    metric,
    target,
    progress,
    status,
  }),
  (c) => [
    c.weekStart,
    c.weekEnd,
    c.templateId,
    c.exercise,
    c.metric,
    c.target,
    c.progress,
    c.status,
  ],
);

const someSettings = z
  .strictObject({
    hapticsOn: z.boolean(),
    soundOn: z.boolean(),
    spokenCountOn: z.boolean(),
    severalSets: z.boolean(),
    lenientCount: z.boolean(),
    lenientHintShown: z.boolean(),
    countdownSec: z.literal(COUNTDOWNS_SEC),
    weekStartsOn: z.literal([0, 1]),
    cameraFacing: z.enum(CAMERA_FACINGS),
    targets: z.partialRecord(z.enum(EXERCISE_IDS), count.nullable()),
  })
  .partial();

/** One setting a row, so that a bad one costs no other. */
export const settingRows: RowCodec<Partial<Settings>> = {
  encode: (setting) => setting,
  decode: (row) => someSettings.safeParse(row).data,
};
