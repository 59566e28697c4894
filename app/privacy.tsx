import { router } from 'expo-router';
import { PrivacyStatement } from '@/components/privacy/PrivacyStatement';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

export default function PrivacyRoute() {
  return (
    <>
      <TitleBar title="Privacy" onBack={router.back} />
      <Page>
        <PrivacyStatement />
      </Page>
    </>
  );
}
