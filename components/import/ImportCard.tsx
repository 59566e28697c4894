import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { csvImport } from '@/stores/csv-import';

export function ImportCard() {
  const choose = () => csvImport.chooseFile(() => router.navigate('/import'));
  return (
    <Card title="Old logs">
      <Text kind="caption">
        Bring in push-ups and squats from Strong, Hevy, FitNotes, this app’s CSV, or a sheet with
        the columns Date, Exercise and Reps.
      </Text>
      <LinkRow label="Import CSV" onPress={choose} />
    </Card>
  );
}
