import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatClock, formatNumber } from '@/lib/locale/numbers';
import { countOf, type MeasuredRep, type Session } from '@/lib/model/session';
import { MAX_ACTIVE_SECONDS } from '@/lib/live/live-set';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { correctionsText } from '@/lib/summary/corrections';
import { paceOf } from '@/lib/summary/pace';
import { Figure } from '@/components/ui/Figure';

interface Props {
  session: Session;
  /** Undefined while they are being read. */
  reps: readonly MeasuredRep[] | undefined;
  /** They go above the captions, which come and go as the count is corrected. */
  children?: ReactNode;
}

export function SetFigures({ session, reps: measured = [], children }: Props) {
  const { activeSeconds, targetReps } = session;
  const corrections = correctionsText(session);
  const count = countOf(session);
  const pace = paceOf(count, measured);
  return (
    <Card title={exerciseLabel(session)}>
      <View className="flex-row flex-wrap items-end justify-between gap-x-8 gap-y-4">
        <View accessible className="min-w-48 flex-row flex-wrap items-baseline gap-x-2">
          <Text testID="summary-reps" maxFontSizeMultiplier={1.3} className="text-7xl font-bold">
            {formatNumber(count)}
          </Text>
          <Text className="text-xl text-subtle">{count === 1 ? 'rep' : 'reps'}</Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-x-6 gap-y-3">
          {activeSeconds !== null && (
            <>
              <Figure
                testID="summary-duration"
                label="Duration"
                value={formatClock(activeSeconds)}
              />
              <Figure
                testID="summary-pace"
                label="Reps per minute"
                value={pace === null ? '–' : formatNumber(pace, 1)}
              />
            </>
          )}
          {targetReps !== null && (
            <Figure testID="summary-target" label="Target" value={formatNumber(targetReps)} />
          )}
        </View>
      </View>
      {children}
      {corrections && <Text kind="caption">{corrections}</Text>}
      {activeSeconds !== null && activeSeconds >= MAX_ACTIVE_SECONDS && (
        <Text kind="caption">A set finishes by itself after 60 minutes.</Text>
      )}
    </Card>
  );
}
