import { useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { backup, useBackup } from '@/stores/backup';

const MESSAGE_COLORS = {
  working: 'text-subtle',
  done: 'text-success',
  check: 'text-foreground',
  failed: 'text-danger',
};

/** How the last export or import went. It is forgotten when its screen closes. */
export function BackupOutcome() {
  const { status, message, followUp } = useBackup();
  useEffect(() => backup.dismiss, []);
  if (status === 'idle') return null;

  return (
    <>
      <Text
        role="alert"
        testID="backup-message"
        className={classes('text-sm', MESSAGE_COLORS[status])}
      >
        {message}
      </Text>
      {followUp && <Button label={followUp.label} look="outline" onPress={followUp.run} />}
    </>
  );
}
