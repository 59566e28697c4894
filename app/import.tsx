import { router } from 'expo-router';
import { ImportScreen } from '@/components/import/ImportScreen';
import { TitleBar } from '@/components/ui/TitleBar';

export default function ImportRoute() {
  return (
    <>
      <TitleBar title="Import" onBack={router.back} />
      <ImportScreen />
    </>
  );
}
