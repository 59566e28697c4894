import { useContext, useEffect, useState } from 'react';
import { BusyContext } from './busy';
import { Text } from './Text';

const SLOW_MS = 2000;

function AfterAWhile() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return null;
  return (
    <Text kind="caption" role="alert">
      Still working… This is taking longer than usual.
    </Text>
  );
}

/** Says why the buttons around it are off, once their action has taken long. */
export const StillWorking = () => (useContext(BusyContext) ? <AfterAWhile /> : null);
