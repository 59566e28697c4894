import type { MeasuredRep, SessionWithReps } from '@/lib/model/session';
import { asStored } from './codec';
import { setCodec } from './formats';

const rounded = (value: number, steps: number) => Math.round(value * steps) / steps;

const roundRep = (rep: MeasuredRep): MeasuredRep => ({
  tSeconds: rounded(rep.tSeconds, 100),
  minAngle: rounded(rep.minAngle, 10),
  durationSec: rounded(rep.durationSec, 100),
});

/** JSON has no NaN, and one failed measurement must not keep a set from being saved. */
const isMeasured = (rep: MeasuredRep) =>
  Number.isFinite(rep.tSeconds + rep.minAngle + rep.durationSec);

/** A set as it is stored, rounded. Throws on one that is not valid. */
export const storableSet = ({ session, reps }: SessionWithReps): SessionWithReps =>
  asStored(
    {
      session: {
        ...session,
        // In UTC, because sets are put in order by this text.
        startedAt: new Date(session.startedAt).toISOString(),
        activeSeconds: session.activeSeconds && Math.round(session.activeSeconds),
      },
      reps: reps.map(roundRep).filter(isMeasured),
    },
    setCodec,
  );
