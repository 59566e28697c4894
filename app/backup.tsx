import { router } from 'expo-router';
import { BackupCard } from '@/components/settings/BackupCard';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

/** Where Home's reminder leads. In Settings, the same card is below the first screenful. */
export default function BackupRoute() {
  return (
    <>
      <TitleBar title="Back up your sets" onBack={router.back} />
      <Page>
        <BackupCard />
      </Page>
    </>
  );
}
