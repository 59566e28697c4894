import { router } from 'expo-router';
import { TipList } from '@/components/tips/TipList';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import { TIP_GROUPS } from '@/lib/tips/notes';

export default function TipsRoute() {
  return (
    <>
      <TitleBar title="Tips" />
      <Page inTabs>
        {TIP_GROUPS.map(({ name, notes }) => (
          <Card key={name} title={name} className="pb-1">
            <TipList
              notes={notes}
              onOpen={({ id }) => router.navigate({ pathname: '/tip/[id]', params: { id } })}
            />
          </Card>
        ))}
      </Page>
    </>
  );
}
