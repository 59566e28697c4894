import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SessionDetail } from '@/components/history/SessionDetail';
import { MissingScreen } from '@/components/launch/MissingScreen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useHistory } from '@/stores/history';

export default function SessionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useHistory(({ sessions }) => sessions.find((session) => session.id === id));
  // A deleted session stays on the screen while that slides away.
  const [opened] = useState(stored);
  const session = stored ?? opened;
  if (!session) return <MissingScreen message="This set is not in your history." />;

  return (
    <>
      <TitleBar title="Set" onBack={router.back} />
      <SessionDetail session={session} onDeleted={router.back} />
    </>
  );
}
