import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SessionDetail } from '@/components/history/SessionDetail';
import { MissingScreen } from '@/components/launch/MissingScreen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useHistory } from '@/stores/history';

export default function SessionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useHistory(({ sessions }) => sessions.find((session) => session.id === id));
  const whole = useHistory((state) => state.whole);
  // A deleted session stays on the screen while that slides away.
  const [session, setSession] = useState(stored);
  if (stored && stored !== session) setSession(stored);
  if (!session) {
    const message = whole
      ? 'This set is not in your history.'
      : 'This set cannot be read just now.';
    return <MissingScreen message={message} />;
  }

  return (
    <>
      <TitleBar title="Set" onBack={router.back} />
      <SessionDetail session={session} onDeleted={router.back} />
    </>
  );
}
