import { router, useLocalSearchParams } from 'expo-router';
import { MissingScreen } from '@/components/launch/MissingScreen';
import { TipBody } from '@/components/tips/TipBody';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import { TIP_NOTES } from '@/lib/tips/notes';

export default function TipRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const note = TIP_NOTES.find((tip) => tip.id === id);
  if (!note) return <MissingScreen message="There is no such tip." />;

  return (
    <>
      <TitleBar title="Tip" onBack={router.back} />
      <Page>
        <Card title={note.title}>
          <TipBody markdown={note.body} />
        </Card>
      </Page>
    </>
  );
}
