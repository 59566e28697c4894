import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber, formatPercent, plural } from '@/lib/locale/numbers';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import type { Form } from '@/lib/stats/form';
import { useForm } from './useForm';

/** Less is within what the camera's frame rate can tell apart. */
const EVEN_WITHIN = 0.03;

function describeSlowdown(slowdown: number | null): [value: string, note: string] {
  if (slowdown === null) return ['–', 'needs 6 reps'];
  if (Math.abs(slowdown) < EVEN_WITHIN) return ['Even', 'with the first'];
  return [formatPercent(Math.abs(slowdown)), slowdown > 0 ? 'slower' : 'faster'];
}

function ExerciseForm({ exercise, form }: { exercise: ExerciseId; form: Form }) {
  const { name, limb } = EXERCISES[exercise];
  const measures = [
    ['Depth', `${formatNumber(form.depthDeg)}°`, `at the ${limb[1].toLowerCase()}`],
    ['Tempo', `${formatNumber(form.secondsPerRep, 1)} s`, 'a rep'],
    ['Last reps', ...describeSlowdown(form.slowdown)],
  ];
  return (
    <View className="gap-1 border-t-hairline border-border pt-3">
      <Text className="font-semibold text-lilac">{name}</Text>
      <View testID={`form-${exercise}`} className="flex-row flex-wrap gap-y-2">
        {measures.map(([label, value, note]) => (
          <View key={label} accessible className="min-w-[33%] pr-4">
            <Text kind="caption">{label}</Text>
            <Text kind="figure">{value}</Text>
            <Text kind="caption">{note}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** What only the camera knows: depth, tempo and how a set fades. */
export function FormCard({ sets }: { sets: readonly Session[] }) {
  const form = useForm(sets);
  const unmeasured = form !== undefined && EXERCISE_IDS.every((id) => form[id] === null);
  const source =
    sets.length === 1 ? 'From one set' : `Averages of the latest ${plural(sets.length, 'set')}`;
  return (
    <Card title="Form">
      <Text kind="caption">
        {unmeasured
          ? 'The camera measured no reps in these sets.'
          : `${source}. A smaller angle is deeper.`}
      </Text>
      {EXERCISE_IDS.map(
        (id) => form?.[id] && <ExerciseForm key={id} exercise={id} form={form[id]} />,
      )}
    </Card>
  );
}
