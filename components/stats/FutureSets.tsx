import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';
import { SessionLink } from './SessionLink';

/** Says why the totals hold more than the charts, and leads to the set that is furthest ahead. */
export function FutureSets({ sets }: { sets: Session[] }) {
  return (
    <Card className="pb-2">
      <Text className="text-sm text-amber">
        {plural(sets.length, 'set is', 'sets are')} dated in the future: in your totals, but on no
        chart until the date is corrected.
      </Text>
      <SessionLink session={sets[0]} detail={formatDay(sets[0].day)} />
    </Card>
  );
}
