import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import { View } from 'react-native';
import { StrengthChart } from '@/components/charts/StrengthChart';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Pills } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { VARIATION_NAMES } from '@/lib/model/variation';
import { bestSetOf, setsOf } from '@/lib/stats/best-set';
import { dayNumberOf } from '@/lib/stats/day-number';
import { exerciseLabel, withVariation } from '@/lib/stats/exercise-label';
import type { Overview } from '@/lib/stats/overview';
import type { SetRecord } from '@/lib/stats/records';
import { holds } from '@/lib/stats/spans';
import { strengthOf } from '@/lib/stats/strength/strength';
import { wordsFor } from '@/lib/stats/strength/wording';
import { colors } from '@/lib/theme/colors';
import { useHistory } from '@/stores/history';
import { useSettings } from '@/stores/settings';
import { GoalRow } from './GoalRow';
import { LOOKS } from './looks';
import { OutlierRow } from './OutlierRow';
import type { Selection } from './useSelection';
import { VerdictText } from './VerdictText';

function Count({ label, value, testID }: { label: string; value: number; testID: string }) {
  return (
    <View accessible className="flex-row items-baseline gap-1">
      <Text kind="caption">{label}</Text>
      <Text tabular testID={testID} className={classes('font-bold', value === 0 && 'text-subtle')}>
        {formatNumber(value)}
      </Text>
    </View>
  );
}

interface Props {
  exercise: ExerciseId;
  sessions: Session[];
  records: SetRecord[];
  overview: Overview;
  selection: Selection;
}

function Progress({ exercise, sessions, records, overview, selection }: Props) {
  const { period, variations, setVariation } = selection;
  const { trained, shown: variation } = variations[exercise];
  const today = overview.history.last;
  const goal = useSettings((state) => state.settings.goals[exercise]) ?? undefined;
  const strength = useMemo(
    () => strengthOf(setsOf(sessions, exercise, variation), today),
    [sessions, exercise, variation, today],
  );
  const { verdict, outlier } = strength;
  const ownRecords = records.filter(
    ({ session }) =>
      session.exercise === exercise &&
      session.variation === variation &&
      holds(period, session.day),
  );

  return (
    <>
      {trained.length > 1 && (
        <Pills
          joined
          label="Variation"
          options={trained.map((value) => ({ value, label: VARIATION_NAMES[value] }))}
          value={variation}
          onChange={(chosen) => setVariation(exercise, chosen)}
        />
      )}
      <VerdictText
        {...LOOKS[verdict?.kind ?? 'early']}
        {...wordsFor(verdict, dayNumberOf(today))}
        testID={`verdict-${exercise}`}
      />
      <View testID={`line-${exercise}`} className="gap-1">
        <StrengthChart
          name={exerciseLabel({ exercise, variation })}
          strength={strength}
          span={period}
          records={ownRecords}
          goal={goal?.variation === variation ? goal.reps : undefined}
        />
      </View>
      <View className="-mb-3">
        {outlier && <OutlierRow set={outlier} />}
        <GoalRow {...{ exercise, variation, goal, sessions, today }} />
      </View>
    </>
  );
}

/** An exercise's total and best set. Unless it is untrained or filtered out, its progress follows. */
export function ExerciseCard(props: Props) {
  const { exercise, sessions, overview, selection } = props;
  const variation = selection.variations[exercise].shown;
  const best = useMemo(
    () => bestSetOf(sessions, exercise, variation),
    [sessions, exercise, variation],
  );
  const isUntrained = useHistory((state) => state.whole) && !selection.trained.includes(exercise);
  const isOpen = selection.exercises.includes(exercise);

  return (
    <Card className={classes('shrink grow gap-2 py-3', isOpen ? 'basis-72' : 'basis-full')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text
            kind={isOpen ? 'title' : 'body'}
            role="heading"
            aria-level={2}
            className={classes(!isOpen && 'text-subtle')}
          >
            {EXERCISES[exercise].name}
          </Text>
          {isUntrained && (
            <Text kind="caption" testID={`verdict-${exercise}`}>
              No sets yet
            </Text>
          )}
        </View>
        <View className="shrink flex-row flex-wrap items-center gap-x-3">
          <Count
            label="Total"
            value={overview.allTime.repsOf[exercise]}
            testID={`total-${exercise}`}
          />
          <View className="flex-row items-center gap-1">
            {best > 0 && <Trophy size={14} color={colors.amber} />}
            <Count
              label={withVariation('Best set', variation)}
              value={best}
              testID={`best-${exercise}`}
            />
          </View>
        </View>
      </View>
      {isOpen && <Progress {...props} />}
    </Card>
  );
}
