import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { describeLastBackup } from '@/lib/storage/backup/wording';
import { backup, useBackup, useLastBackup } from '@/stores/backup';
import { BackupOutcome } from './BackupOutcome';

export function BackupCard() {
  const working = useBackup(({ status }) => status === 'working');
  const { lastBackup, setsSince } = useLastBackup();

  return (
    <Card title="Backup">
      <Text testID="last-backup">{describeLastBackup(lastBackup, setsSince.length)}</Text>
      <Text kind="caption">
        A backup is one file with your sets, challenges and settings. Importing adds what is missing
        here and replaces nothing. CSV is for a spreadsheet.
      </Text>
      <BackupOutcome />
      <View className={classes(working && 'opacity-50')}>
        <LinkRow label="Export backup" onPress={backup.export} />
        <LinkRow label="Import backup" onPress={backup.import} />
        <LinkRow label="Export CSV" onPress={backup.exportCsv} />
      </View>
    </Card>
  );
}
