import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { CountDialog } from '@/components/history/SessionDialogs';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { DetailRow } from './DetailRow';

/** Names the set that the verdict leaves out, and offers its correction. */
export function OutlierRow({ set }: { set: Session }) {
  const [correcting, setCorrecting] = useState(false);
  return (
    <>
      <DetailRow
        icon={TriangleAlert}
        title={`Was ${formatNumber(countOf(set))} on ${formatDay(set.day)} right?`}
        detail="It is far above your other sets, so the verdict waits for a second like it. Tap to correct it."
        onPress={() => setCorrecting(true)}
      />
      {correcting && <CountDialog session={set} onClose={() => setCorrecting(false)} />}
    </>
  );
}
