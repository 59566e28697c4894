import { router } from 'expo-router';
import { Diagnostics } from '@/components/diagnostics/Diagnostics';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

export default function DiagnosticsRoute() {
  return (
    <>
      <TitleBar title="Diagnostics" onBack={router.back} />
      <Page>
        <Diagnostics />
      </Page>
    </>
  );
}
