import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

export function MissingScreen({ message }: { message: string }) {
  return (
    <>
      <TitleBar title="Not found" />
      <Page>
        <Notice message={message}>
          <Button label="Back to Home" onPress={() => router.dismissTo('/')} />
        </Notice>
      </Page>
    </>
  );
}
