import { View } from 'react-native';
import { SpokenCountSwitch } from '@/components/settings/SpokenCountSwitch';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/stores/settings';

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
      <SpokenCountSwitch />
    </View>
  );
}
