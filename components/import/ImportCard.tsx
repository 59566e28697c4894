import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { CSV_SOURCES } from '@/lib/import/wording';
import { csvImport } from '@/stores/csv-import';

export function ImportCard() {
  const choose = () => csvImport.chooseFile(() => router.navigate('/import'));
  return (
    <Card title="Old logs">
      <Text kind="caption">{CSV_SOURCES}</Text>
      <LinkRow label="Import CSV" onPress={choose} />
    </Card>
  );
}
