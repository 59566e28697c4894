import { line } from 'd3-shape';
import { Path } from 'react-native-svg';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Bucket } from '@/lib/stats/buckets';
import type { SetRecord } from '@/lib/stats/records';
import { holds } from '@/lib/stats/spans';
import { colors } from '@/lib/theme/colors';
import { reachFor, ticksAround } from './axes';
import { axisLabels, byExercise, spanName, type BucketChartProps } from './bucket-text';
import { KEY_HEIGHT, KEY_WIDTH, Legend } from './Legend';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { SERIES } from './series';
import { starPath } from './shapes';
import { SlotHighlight } from './SlotHighlight';
import { usePickedSlot } from './usePickedSlot';

type Point = [x: number, y: number];
type Props = BucketChartProps & { records: SetRecord[] };

function summaryOf({ buckets, unit, exercises, records }: Props): string {
  const lines = exercises.flatMap((id) => {
    const bests = buckets.map(({ bestOf }) => bestOf[id]).filter((best) => best > 0);
    if (bests.length === 0) return [];
    const [first, latest, highest] = [bests[0], bests[bests.length - 1], Math.max(...bests)].map(
      (best) => formatNumber(best),
    );
    return `${EXERCISES[id].name}: first ${first}, latest ${latest}, highest ${highest}.`;
  });
  return [`Best set of each ${unit}.`, ...lines, `${plural(records.length, 'record')}.`].join(' ');
}

function Series(props: { exercise: ExerciseId; points: Point[]; marked: Point[]; size: number }) {
  const { exercise, points, marked, size } = props;
  const { color, dashes, marker } = SERIES[exercise];
  return (
    <>
      <Path
        d={line()(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={dashes}
      />
      <Path d={marked.map((point) => marker(...point, size)).join('')} fill={color} />
    </>
  );
}

const Stars = ({ points, size }: { points: Point[]; size: number }) => (
  <Path
    d={points.map((point) => starPath(...point, size)).join('')}
    fill={colors.amber}
    stroke={colors.card}
  />
);

const KEY_CENTRE: Point = [KEY_WIDTH / 2, KEY_HEIGHT / 2];
const KEY_LINE: Point[] = [0, KEY_WIDTH].map((x) => [x, KEY_HEIGHT / 2]);

/** The best set of each bucket, with a star where it was a record. It goes inside a card. */
export function BestSetLines(props: Props) {
  const { buckets, unit, exercises, records } = props;
  const [slot, pick] = usePickedSlot(buckets);
  const picked: Bucket | undefined = buckets[slot];
  const trainedIn = (bucket: Bucket) => exercises.filter((id) => bucket.bestOf[id] > 0);
  const pickedExercises = picked ? trainedIn(picked) : [];
  const peaks = buckets.map(({ bestOf }) => Math.max(...exercises.map((id) => bestOf[id])));
  const lowest = Math.min(...buckets.flatMap((b) => trainedIn(b).map((id) => b.bestOf[id])));
  const reach = reachFor(peaks);
  const pickedRecord = picked && records.some(({ session }) => holds(picked, session.day));

  return (
    <>
      <Readout
        value={pickedExercises.length > 0 ? byExercise(picked.bestOf, pickedExercises) : 'No sets'}
        detail={picked ? spanName(picked, unit) + (pickedRecord ? ' · new record' : '') : ''}
      />
      <Plot
        summary={summaryOf(props)}
        height={140}
        axis={{
          // A line shows change, so its axis need not start at zero.
          ticks: ticksAround(Math.min(lowest, reach) * 0.8, reach),
          format: (tick) => formatNumber(tick),
        }}
        peaks={peaks}
        slots={buckets.length}
        slotLabel={axisLabels(buckets, unit)}
        onPick={pick}
      >
        {(area) => {
          const pointAt = (id: ExerciseId, at: number): Point => [
            area.x(at),
            area.y(buckets[at].bestOf[id]),
          ];
          const size = Math.min(4, Math.max(2, area.slotWidth / 3));
          const stars = records.map(({ session }) =>
            pointAt(
              session.exercise,
              buckets.findIndex((bucket) => holds(bucket, session.day)),
            ),
          );
          return (
            <>
              {picked && <SlotHighlight area={area} slot={slot} />}
              {exercises.map((id) => {
                const points = buckets.flatMap(({ bestOf }, at) =>
                  bestOf[id] > 0 ? [pointAt(id, at)] : [],
                );
                return (
                  <Series key={id} exercise={id} points={points} marked={points} size={size} />
                );
              })}
              <Stars points={stars} size={2 * size} />
            </>
          );
        }}
      </Plot>
      <Legend
        keys={[
          ...exercises.map((id) => ({
            label: EXERCISES[id].name,
            mark: <Series exercise={id} points={KEY_LINE} marked={[KEY_CENTRE]} size={4} />,
          })),
          { label: 'Record', mark: <Stars points={[KEY_CENTRE]} size={8} /> },
        ]}
      />
    </>
  );
}
