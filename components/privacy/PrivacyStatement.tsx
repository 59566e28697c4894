import { Platform } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const inBrowser = Platform.OS === 'web';

const SECTIONS = {
  'The camera':
    'Its picture is read on this device to find your body, and then dropped. It is never stored or sent. The microphone is not used.',
  'What is stored': inBrowser
    ? 'Your sets, notes, challenges and settings, in this browser. Clearing the site’s data removes them, and a browser may do so by itself. Export a backup to keep them safe.'
    : 'Your sets, notes, challenges and settings, on this phone. They are also in the phone’s own backup, if that is on.',
  'What is sent': inBrowser
    ? 'Nothing of yours. There is no account, advertising or tracking. The app downloads only itself and its updates, and the site that serves it can see those requests.'
    : 'Nothing. There is no account, advertising or tracking, and the app never uses the network.',
  'Your control':
    'A file that you export goes only where you put it. Delete all data, in Settings, removes your data from the app, but not from files and backups made earlier.',
};

export function PrivacyStatement() {
  return Object.entries(SECTIONS).map(([title, text]) => (
    <Card key={title} title={title}>
      <Text className="text-subtle">{text}</Text>
    </Card>
  ));
}
