import { router } from 'expo-router';
import { ImportCard } from '@/components/import/ImportCard';
import { BackupCard } from '@/components/settings/BackupCard';
import { DataCard } from '@/components/settings/DataCard';
import { SettingsCards } from '@/components/settings/SettingsCards';
import { UnsavedSettings } from '@/components/settings/UnsavedSettings';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

export default function SettingsRoute() {
  return (
    <>
      <TitleBar title="Settings" onBack={router.back} />
      <UnsavedSettings />
      <Page>
        <SettingsCards />
        <BackupCard />
        <ImportCard />
        <Card title="Help">
          <LinkRow label="Diagnostics" onPress={() => router.push('/diagnostics')} />
          <LinkRow label="Privacy" onPress={() => router.push('/privacy')} />
        </Card>
        <DataCard />
      </Page>
    </>
  );
}
