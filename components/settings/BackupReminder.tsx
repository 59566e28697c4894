import { router } from 'expo-router';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import { isBackupDue } from '@/lib/storage/backup/last-backup';
import { useLastBackup } from '@/stores/backup';
import { useToday } from '@/stores/now';
import { useStorageProblems } from '@/stores/storage';

/** One quiet line for Home, which leads to the backup. */
export function BackupReminder() {
  const { setsSince } = useLastBackup();
  const today = useToday();
  // Unread settings say nothing of the last backup.
  const isAwaited = useStorageProblems((state) => state.awaited.length > 0);
  if (isAwaited || !isBackupDue(setsSince, today)) return null;

  return (
    <Tappable
      role="button"
      testID="backup-reminder"
      onPress={() => router.navigate('/backup')}
      className="-my-3 min-h-11 justify-center px-4 active:opacity-70"
    >
      <Text kind="caption" className="text-center">
        {plural(setsSince.length, 'set')} in no backup.{' '}
        <Text className="text-sm font-semibold text-lilac">Back up</Text>
      </Text>
    </Tappable>
  );
}
