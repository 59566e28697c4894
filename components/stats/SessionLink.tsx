import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { colors } from '@/lib/theme/colors';

interface Props {
  session: Session;
  detail: string;
  /** Shown in the colour of records. */
  icon?: LucideIcon;
}

/** A line of a card that opens a session. */
export function SessionLink({ session, detail, icon: Icon }: Props) {
  const title = `${EXERCISES[session.exercise].name} · ${plural(countOf(session), 'rep')}`;
  return (
    <Tappable
      role="button"
      aria-label={`${title}, ${detail}`}
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: session.id } })}
      className="min-h-14 flex-row items-center gap-3 border-t-hairline border-border py-2 active:opacity-70"
    >
      {Icon && <Icon size={20} color={colors.amber} />}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        <Text kind="caption">{detail}</Text>
      </View>
      <ChevronRight size={20} color={colors.subtle} />
    </Tappable>
  );
}
