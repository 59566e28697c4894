import Trophy from 'lucide-react-native/icons/trophy';
import { useWindowDimensions, View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { dayNumberOf } from '@/lib/stats/day-number';
import type { Overview } from '@/lib/stats/overview';
import { wordsFor } from '@/lib/stats/strength/wording';
import { colors } from '@/lib/theme/colors';
import { LOOKS } from './looks';
import { VerdictText } from './VerdictText';

/** On a lower screen, two cards fit only if their lines are flatter. */
const ROOMY_HEIGHT = 760;

function Count({ label, value, testID }: { label: string; value: number; testID: string }) {
  return (
    <View accessible className="flex-row items-baseline gap-1">
      <Text kind="caption">{label}</Text>
      <Text tabular testID={testID} className="font-bold">
        {formatNumber(value)}
      </Text>
    </View>
  );
}

/** Whether the trainee is getting stronger at one exercise, with its total and best set. */
export function ExerciseCard({ exercise, overview }: { exercise: ExerciseId; overview: Overview }) {
  const { width, height } = useWindowDimensions();
  const roomy = height >= ROOMY_HEIGHT;
  const verdict = overview.verdicts[exercise];
  const look = LOOKS[verdict.kind];
  const best = overview.allTime.bestOf[exercise];

  return (
    <Card className={classes('shrink grow basis-72', roomy ? 'gap-2' : 'gap-1.5 py-3')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text kind="title" role="heading" aria-level={2}>
          {EXERCISES[exercise].name}
        </Text>
        <View className="shrink flex-row flex-wrap items-center gap-x-3">
          <Count
            label="Total"
            value={overview.allTime.repsOf[exercise]}
            testID={`total-${exercise}`}
          />
          <View className="flex-row items-center gap-1">
            <Trophy size={14} color={best > 0 ? colors.amber : colors.subtle} />
            <Count label="Best set" value={best} testID={`best-${exercise}`} />
          </View>
        </View>
      </View>
      <VerdictText {...look} {...wordsFor(verdict)} testID={`verdict-${exercise}`} />
      {verdict.kind !== 'untrained' && (
        <View testID={`line-${exercise}`} className="grow justify-end">
          <Sparkline
            line={overview.lines[exercise]}
            verdict={verdict}
            last={dayNumberOf(overview.present)}
            color={look.color}
            height={roomy || width > height ? 80 : 44}
          />
        </View>
      )}
    </Card>
  );
}
