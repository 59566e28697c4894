import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import type { ImportPlan } from '@/lib/import/plan';
import { describeFound, describeLeftOut, type Finding } from '@/lib/import/wording';
import { plural } from '@/lib/locale/numbers';
import { csvImport } from '@/stores/csv-import';

function FindingsCard({ title, findings }: { title: string; findings: Finding[] }) {
  if (findings.length === 0) return null;
  return (
    <Card title={title}>
      {findings.map(({ title, count, detail }) => (
        <View key={title} accessible>
          <View className="flex-row gap-3">
            <Text className="flex-1">{title}</Text>
            <Text tabular className="font-semibold">
              {count}
            </Text>
          </View>
          <Text kind="caption">{detail}</Text>
        </View>
      ))}
    </Card>
  );
}

/** What was found in the file and what will be left out, before anything is stored. */
export function ImportPreview({ plan, error }: { plan: ImportPlan; error?: string }) {
  const { sessions, known } = plan;
  const { bottom, left, right } = useSafeAreaInsets();
  const found = useMemo(() => describeFound(sessions), [sessions]);
  const leftOut = useMemo(() => describeLeftOut(plan), [plan]);
  return (
    <>
      <Page>
        {sessions.length === 0 && (
          <Text role="alert" kind="title">
            {known > 0 ? 'Nothing new to import' : 'No push-ups or bodyweight squats to import'}
          </Text>
        )}
        <FindingsCard title="Found" findings={found} />
        <FindingsCard title="Left out" findings={leftOut} />
        <Button label="Choose another file" look="outline" onPress={() => csvImport.chooseFile()} />
      </Page>
      {sessions.length > 0 && (
        <View
          className="border-t-hairline border-border bg-card"
          style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          <View className="w-full max-w-3xl gap-2 self-center px-4 py-2">
            {error !== undefined && <ErrorText>{error}</ErrorText>}
            <Button
              label={`Import ${plural(sessions.length, 'set')}`}
              onPress={csvImport.confirm}
            />
          </View>
        </View>
      )}
    </>
  );
}
