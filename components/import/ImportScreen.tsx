import { router } from 'expo-router';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { BackupOutcome } from '@/components/settings/BackupOutcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import type { DateQuestion } from '@/lib/import/date-order';
import type { DateOrder } from '@/lib/import/dates';
import { CSV_SOURCES } from '@/lib/import/wording';
import { formatDay } from '@/lib/locale/dates';
import { colors } from '@/lib/theme/colors';
import { backup } from '@/stores/backup';
import { csvImport, useCsvImport } from '@/stores/csv-import';
import { ImportPreview } from './ImportPreview';

const ORDER_NAMES: [DateOrder, string][] = [
  ['dayFirst', 'Day first'],
  ['monthFirst', 'Month first'],
];

function ChooseFile({ error }: { error?: string }) {
  return (
    <Page>
      <Card title="From a CSV file">
        <Text className="text-subtle">{CSV_SOURCES}</Text>
        {error !== undefined && <ErrorText>{error}</ErrorText>}
        <Button label="Choose a CSV file" onPress={() => csvImport.chooseFile()} />
      </Card>
      <Card title="From a backup">
        <Text className="text-subtle">
          Brings your sets, challenges and settings from another device.
        </Text>
        <BackupOutcome />
        <Button label="Import backup" look="outline" onPress={backup.import} />
      </Card>
    </Page>
  );
}

function AskDateOrder({ question }: { question: DateQuestion }) {
  return (
    <Card title={`Which date is ${question.written}?`}>
      <Text className="text-subtle">
        The file does not settle whether the day or the month comes first. Your answer holds for all
        of its dates.
      </Text>
      {ORDER_NAMES.map(([order, name]) => {
        const day = question[order];
        const label = day ? `${name}: ${formatDay(day)}` : name;
        return (
          <Button
            key={order}
            label={label}
            look="outline"
            onPress={() => csvImport.answer(order)}
          />
        );
      })}
    </Card>
  );
}

export function ImportScreen() {
  const state = useCsvImport();
  useEffect(() => csvImport.open(), []);

  switch (state.step) {
    case 'choose':
      return <ChooseFile error={state.error} />;
    case 'working':
      return (
        <Page>
          <Notice message={state.message}>
            <ActivityIndicator aria-label="Working" size="large" color={colors.accent} />
          </Notice>
        </Page>
      );
    case 'ask':
      return (
        <Page>
          <AskDateOrder question={state.question} />
        </Page>
      );
    case 'preview':
      return <ImportPreview plan={state.plan} error={state.error} />;
    case 'done':
      return (
        <Page>
          <Card>
            <Text role="alert" kind="title" className="text-success">
              {state.message}
            </Text>
            <Text className="text-subtle">They count in your stats, records and streaks.</Text>
          </Card>
          <Button label="Open History" onPress={() => router.dismissTo('/history')} />
        </Page>
      );
  }
}
