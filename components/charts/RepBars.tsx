import { EXERCISES } from '@/lib/exercises';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Bucket } from '@/lib/stats/buckets';
import type { Now, Unit } from '@/lib/stats/spans';
import { peakOf, reachFor, ticksAround } from './axes';
import { BarBreak } from './BarBreak';
import { axisLabels, byExercise, during } from './bucket-text';
import { KEY_HEIGHT, KEY_WIDTH, Legend } from './Legend';
import { Plot, type PlotArea } from './Plot';
import { Readout } from './Readout';
import { SeriesShape } from './series';
import { barPath, barWidthIn } from './shapes';
import { SlotHighlight } from './SlotHighlight';
import { usePickedSlot } from './usePickedSlot';

const MIN_BAR_HEIGHT = 2;

interface Props {
  buckets: Bucket[];
  unit: Unit;
  exercises: readonly ExerciseId[];
  now: Now;
}

function summaryOf({ buckets, unit, now }: Props): string {
  const total = buckets.reduce((sum, { reps }) => sum + reps, 0);
  const opening = `Reps a ${unit}: ${formatNumber(total)} in ${plural(buckets.length, unit)}.`;
  if (total === 0) return opening;
  const most = buckets.reduce((best, bucket) => (bucket.reps > best.reps ? bucket : best));
  return `${opening} Most: ${formatNumber(most.reps)} ${during(most, unit, now)}.`;
}

/** One exercise's share of every bar, standing on those listed before it. */
function layerPath(area: PlotArea, buckets: Bucket[], exercise: ExerciseId, below: ExerciseId[]) {
  const floor = area.y(0);
  return buckets
    .map(({ reps, repsOf }, slot) => {
      if (repsOf[exercise] === 0) return '';
      const heightPerRep = Math.max(MIN_BAR_HEIGHT, floor - area.y(reps)) / reps;
      const from = below.reduce((sum, id) => sum + repsOf[id], 0);
      const to = from + repsOf[exercise];
      return barPath(
        area.x(slot),
        barWidthIn(area.slotWidth),
        floor - to * heightPerRep,
        floor - from * heightPerRep,
        to < reps ? 0 : undefined,
      );
    })
    .join('');
}

/** Reps over time, stacked by exercise. It goes inside a card. */
export function RepBars(props: Props) {
  const { buckets, unit, exercises, now } = props;
  const [slot, pick] = usePickedSlot(buckets);
  const picked: Bucket | undefined = buckets[slot];
  const totals = buckets.map(({ reps }) => reps);
  const isStacked = exercises.length > 1;
  const parts = picked && isStacked ? byExercise(picked.repsOf, exercises) : undefined;

  return (
    <>
      <Readout
        value={picked ? `${plural(picked.reps, 'rep')} ${during(picked, unit, now)}` : '0 reps'}
        detail={picked ? parts : 'Saved sets show here as bars.'}
      />
      <Plot
        summary={summaryOf(props)}
        height={116}
        axis={{ ticks: ticksAround(0, reachFor(totals)), format: (tick) => formatNumber(tick) }}
        peak={peakOf(totals)}
        slots={buckets.length}
        slotLabel={axisLabels(buckets, unit)}
        onPick={pick}
      >
        {(area) => (
          <>
            {picked && <SlotHighlight area={area} slot={slot} />}
            {exercises.map((id, layer) => (
              <SeriesShape
                key={id}
                exercise={id}
                d={layerPath(area, buckets, id, exercises.slice(0, layer))}
              />
            ))}
            <BarBreak area={area} />
          </>
        )}
      </Plot>
      {isStacked && (
        <Legend
          keys={exercises.map((id) => ({
            label: EXERCISES[id].name,
            mark: (
              <SeriesShape exercise={id} d={barPath(KEY_WIDTH / 2, KEY_WIDTH, 0, KEY_HEIGHT)} />
            ),
          }))}
        />
      )}
    </>
  );
}
