import { useEffect, useState } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { findVoice } from '@/lib/feedback/voice';
import { useSettings } from '@/stores/settings';

/** A browser without voices never answers. One that is only slow corrects the hint when it does. */
const VOICE_WAIT_MS = 1500;

function useLacksVoice(isWanted: boolean): boolean {
  const [lacksVoice, setLacksVoice] = useState(false);
  useEffect(() => {
    if (!isWanted) return;
    const timer = setTimeout(() => setLacksVoice(true), VOICE_WAIT_MS);
    void findVoice().then((voice) => {
      clearTimeout(timer);
      setLacksVoice(voice === null);
    });
    return () => clearTimeout(timer);
  }, [isWanted]);
  return isWanted && lacksVoice;
}

export function SpokenCountSwitch() {
  const { settings, update } = useSettings();
  const lacksVoice = useLacksVoice(settings.spokenCountOn);
  return (
    <SwitchRow
      label="Spoken count"
      hint={
        lacksVoice
          ? 'No offline English voice was found, so nothing will be said. Add one in the device’s text-to-speech settings.'
          : 'Says each number and cue'
      }
      on={settings.spokenCountOn}
      onChange={(spokenCountOn) => update({ spokenCountOn })}
    />
  );
}
