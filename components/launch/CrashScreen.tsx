import { router, type ErrorBoundaryProps } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

/** Going on mounts the root layout anew, which offers a session that the crash cut short. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  async function goHome() {
    await retry();
    router.replace('/');
  }

  return (
    <>
      <TitleBar title="Something went wrong" />
      <Page>
        <Notice message="This screen stopped working. Your saved sets are safe, and a workout that was under way can be saved from Home.">
          <Button label="Back to Home" onPress={goHome} />
        </Notice>
      </Page>
    </>
  );
}
