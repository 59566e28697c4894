import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { DetailRow } from './DetailRow';

interface Props {
  session: Session;
  detail: string;
  icon?: LucideIcon;
}

export function SessionLink({ session, ...props }: Props) {
  return (
    <DetailRow
      title={`${exerciseLabel(session)} · ${plural(countOf(session), 'rep')}`}
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: session.id } })}
      {...props}
    />
  );
}
