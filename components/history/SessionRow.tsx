import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { colors } from '@/lib/theme/colors';
import { timeAndSource } from './time-and-source';

// Memoised, so that a recycled row changes its text and does not draw its icons again.
const Glyph = memo(function Glyph({ icon: Icon, color }: { icon: LucideIcon; color: string }) {
  return <Icon size={16} color={color} />;
});

interface Props {
  session: Session;
  record: boolean;
  /** Of its day's rows, which together make one card. */
  first: boolean;
  last: boolean;
}

/** A saved set under its day's heading. It opens Session Detail. */
export function SessionRow({ session, record, first, last }: Props) {
  const name = exerciseLabel(session);
  const reps = plural(countOf(session), 'rep');
  const origin = timeAndSource(session);
  return (
    <Tappable
      role="button"
      aria-label={`${name}, ${reps}, ${origin.join(', ')}${record ? ', a record' : ''}`}
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: session.id } })}
      className={classes(
        'min-h-12 flex-row items-center gap-2 border-x border-b border-border bg-card py-2 pl-4 pr-3 active:bg-track',
        first && 'rounded-t-lg border-t',
        last && 'rounded-b-lg',
      )}
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="font-semibold">{name}</Text>
          <Text kind="caption">{origin.join(' · ')}</Text>
        </View>
        {session.note !== '' && (
          <Text kind="caption" numberOfLines={1}>
            {session.note}
          </Text>
        )}
      </View>
      {record && <Glyph icon={Trophy} color={colors.amber} />}
      <Text
        tabular
        maxFontSizeMultiplier={1.5}
        className={classes('font-semibold', record && 'text-amber')}
      >
        {reps}
      </Text>
      <Glyph icon={ChevronRight} color={colors.subtle} />
    </Tappable>
  );
}
