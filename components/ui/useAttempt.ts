import { useRef, useState } from 'react';

/** Runs one action at a time, and remembers whether the last one failed. */
export function useAttempt() {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const [error, setError] = useState<unknown>();
  // A second tap can come before the render that disables the button.
  const running = useRef(false);

  async function attempt(action: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState('busy');
    try {
      await action();
      setState('idle');
    } catch (cause) {
      setError(cause);
      setState('failed');
    }
    running.current = false;
  }

  return { attempt, busy: state === 'busy', failed: state === 'failed', error };
}
