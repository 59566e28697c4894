import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { backup, useBackup } from '@/stores/backup';

const MESSAGE_COLORS = { working: 'text-subtle', done: 'text-success', failed: 'text-danger' };

export function BackupCard() {
  const { status, message, incomplete } = useBackup();
  useEffect(() => backup.dismiss, []);

  return (
    <Card title="Backup">
      <Text kind="caption">
        A backup is one file with your sets, challenges and settings. Importing adds what is missing
        here and replaces nothing. CSV is for a spreadsheet.
      </Text>
      {status !== 'idle' && (
        <Text
          role="alert"
          testID="backup-message"
          className={classes('text-sm', MESSAGE_COLORS[status])}
        >
          {message}
        </Text>
      )}
      {incomplete && (
        <Button
          label="Export what can be read"
          look="outline"
          onPress={() => backup.shareIncomplete(incomplete)}
        />
      )}
      <View className={classes(status === 'working' && 'opacity-50')}>
        <LinkRow label="Export backup" onPress={backup.export} />
        <LinkRow label="Import backup" onPress={backup.import} />
        <LinkRow label="Export CSV" onPress={backup.exportCsv} />
      </View>
    </Card>
  );
}
