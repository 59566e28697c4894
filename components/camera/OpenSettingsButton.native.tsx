import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';

export function OpenSettingsButton() {
  return <Button label="Open Settings" onPress={() => Linking.openSettings()} />;
}
