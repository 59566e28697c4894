import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/stores/settings';

export function SpokenCountSwitch() {
  const { settings, update } = useSettings();
  return (
    <SwitchRow
      label="Spoken count"
      hint="Says each number and cue"
      on={settings.spokenCountOn}
      onChange={(spokenCountOn) => update({ spokenCountOn })}
    />
  );
}
