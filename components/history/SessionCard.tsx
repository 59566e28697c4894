import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatStartTime } from '@/lib/locale/dates';
import { formatClock, plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { colors } from '@/lib/theme/colors';

// Memoised, so that a recycled row changes its text and does not draw its icons again.
const Glyph = memo(function Glyph({ icon: Icon, color }: { icon: LucideIcon; color: string }) {
  return <Icon size={18} color={color} />;
});

function Fact({ icon, value }: { icon: LucideIcon; value: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Glyph icon={icon} color={colors.accent} />
      <Text tabular>{value}</Text>
    </View>
  );
}

/** A saved session under its day's heading. It opens Session Detail. */
export function SessionCard({ session }: { session: Session }) {
  const { name } = EXERCISES[session.exercise];
  const reps = plural(countOf(session), 'rep');
  const time = formatStartTime(session);
  return (
    <Tappable
      role="button"
      aria-label={`${name}, ${reps}, ${time}`}
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: session.id } })}
      className="flex-row items-center gap-2 rounded-lg border border-border bg-card px-4 py-3 active:bg-track"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text kind="title">{name}</Text>
          <Text kind="caption">{time}</Text>
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          <Fact icon={Repeat} value={reps} />
          <Fact icon={Timer} value={formatClock(session.activeSeconds)} />
        </View>
        {session.note !== '' && (
          <Text kind="caption" numberOfLines={1}>
            {session.note}
          </Text>
        )}
      </View>
      <Glyph icon={ChevronRight} color={colors.subtle} />
    </Tappable>
  );
}
