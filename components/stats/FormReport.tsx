import { useWindowDimensions, View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Variation } from '@/lib/model/variation';
import { setsOf } from '@/lib/stats/best-set';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { formChange, MIN_SETS, type Form, type FormChange } from '@/lib/stats/form';
import type { Report } from '@/lib/stats/report';
import { LARGE_TEXT } from './FigureGrid';
import { formVerdict, MEASURES, sourceOf } from './form-text';
import { LOOKS } from './looks';
import { useForm } from './useForm';
import type { Selection } from './useSelection';
import { VerdictText } from './VerdictText';

interface TableProps {
  now: Form;
  before: Form | null;
  change: FormChange | null;
}

/** A row for each measure. With large text, its label has a line to itself. */
function FormTable({ now, before, change }: TableProps) {
  const { fontScale } = useWindowDimensions();
  const labelWidth = fontScale > LARGE_TEXT ? 'w-full' : 'w-[42%]';
  const row = 'flex-row flex-wrap items-center gap-x-1 py-1';
  return (
    <View>
      {before && (
        <View aria-hidden className={row}>
          <View className={labelWidth} />
          {['This period', 'Before'].map((heading) => (
            <Text key={heading} className="flex-1 text-right text-xs text-subtle">
              {heading}
            </Text>
          ))}
        </View>
      )}
      {MEASURES.map(({ label, text, judgedAs }) => {
        const value = text(now);
        if (value === null) return null;
        const earlier = before && text(before);
        const moved = (judgedAs && change?.[judgedAs]) ?? 0;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}${earlier === null ? '' : `, before ${earlier}`}`}
            className={classes(row, 'border-t-hairline border-track')}
          >
            <Text kind="caption" className={labelWidth}>
              {label}
            </Text>
            <Text
              className={classes(
                'flex-1 text-right text-sm font-semibold',
                moved > 0 && 'text-success',
                moved < 0 && 'text-danger',
              )}
            >
              {value}
            </Text>
            {before && (
              <Text kind="caption" className="flex-1 text-right">
                {earlier ?? '–'}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

function ExerciseForm(props: { exercise: ExerciseId; variation: Variation; report: Report }) {
  const { exercise, variation, report } = props;
  const forms = useForm(report, exercise, variation);
  if (!forms) return null;
  const { now, before } = forms;
  const change = now && before && formChange(before, now);
  const verdict = change && formVerdict(change);
  return (
    <View testID={`form-${exercise}`} className="gap-2 border-t-hairline border-border pt-3">
      <Text role="heading" aria-level={3} className="font-semibold">
        {exerciseLabel(props)}
      </Text>
      {verdict && (
        <VerdictText {...LOOKS[verdict.kind]} {...verdict} testID={`form-verdict-${exercise}`} />
      )}
      {now && <FormTable {...{ now, before, change }} />}
      <Text kind="caption">
        {now ? sourceOf(now) : 'The camera measured no reps in these sets.'}
        {now &&
          report.previous &&
          !change &&
          ` A comparison takes ${plural(MIN_SETS, 'set')} here and in the period before.`}
      </Text>
    </View>
  );
}

/** What only the camera knows: the attempts that counted, depth, tempo and how a set fades. */
export function FormReport(
  props: Pick<Selection, 'exercises' | 'variations'> & { report: Report },
) {
  const { exercises, variations, report } = props;
  const done = exercises.filter((id) => setsOf(report.sets, id, variations[id].shown).length > 0);
  return (
    <>
      <Text kind="caption">
        {done.length > 0
          ? 'Depth is the joint’s angle at the bottom, so smaller is deeper. Tempo is the time of one rep.'
          : 'No sets in this period.'}
      </Text>
      {done.map((id) => (
        <ExerciseForm key={id} exercise={id} variation={variations[id].shown} report={report} />
      ))}
    </>
  );
}
