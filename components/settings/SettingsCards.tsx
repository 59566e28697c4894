import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pills } from '@/components/ui/Pills';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { COUNTDOWNS_SEC } from '@/lib/model/settings';
import { useSettings } from '@/stores/settings';
import { SpokenCountSwitch } from './SpokenCountSwitch';

const COUNTDOWNS = COUNTDOWNS_SEC.map((value) => ({ value, label: `${value} s` }));
const CAMERAS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;
const WEEK_STARTS = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
] as const;

function Choice<Value>(props: ComponentProps<typeof Pills<Value>>) {
  return (
    <View className="gap-2">
      <Text>{props.label}</Text>
      <Pills {...props} />
    </View>
  );
}

export function SettingsCards() {
  const { settings, update } = useSettings();
  return (
    <>
      <Card title="Feedback">
        <SwitchRow
          label="Haptics"
          hint="A light tap for each rep"
          on={settings.hapticsOn}
          onChange={(hapticsOn) => update({ hapticsOn })}
        />
        <SwitchRow
          label="Rep sound"
          hint="Tones for reps and the countdown"
          on={settings.soundOn}
          onChange={(soundOn) => update({ soundOn })}
        />
        <SpokenCountSwitch />
      </Card>
      <Card title="Workout">
        <SwitchRow
          label="Lenient count"
          hint="Also counts reps that were not straightened, too fast or out of view. Never shallow ones."
          on={settings.lenientCount}
          onChange={(lenientCount) => update({ lenientCount })}
        />
        <Choice
          label="Countdown"
          options={COUNTDOWNS}
          value={settings.countdownSec}
          onChange={(countdownSec) => update({ countdownSec })}
        />
        <Choice
          label="Camera"
          options={CAMERAS}
          value={settings.cameraFacing}
          onChange={(cameraFacing) => update({ cameraFacing })}
        />
      </Card>
      <Card title="Calendar">
        <Choice
          label="Week starts on"
          options={WEEK_STARTS}
          value={settings.weekStartsOn}
          onChange={(weekStartsOn) => update({ weekStartsOn })}
        />
        <Text kind="caption">Charts change at once. This week’s challenges keep their dates.</Text>
      </Card>
    </>
  );
}
