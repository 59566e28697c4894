import { View } from 'react-native';
import { SpokenCountSwitch } from '@/components/settings/SpokenCountSwitch';
import { Pills } from '@/components/ui/Pills';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { RESTS_SEC } from '@/lib/model/settings';
import { useSettings } from '@/stores/settings';

const RESTS = RESTS_SEC.map((value) => ({ value, label: value > 0 ? `${value} s` : 'Off' }));

export function SetupSwitches() {
  const { settings, update } = useSettings();
  return (
    <View className="gap-1">
      <SwitchRow
        label="Several sets"
        hint="A rest ends a set, a rep starts one"
        on={settings.severalSets}
        onChange={(severalSets) => update({ severalSets })}
      />
      {settings.severalSets && (
        <View className="flex-row items-center gap-3">
          <Text>Rest</Text>
          <View className="flex-1">
            <Pills
              joined
              label="Rest length"
              options={RESTS}
              value={settings.restSec}
              onChange={(restSec) => update({ restSec })}
            />
          </View>
        </View>
      )}
      <SpokenCountSwitch />
    </View>
  );
}
