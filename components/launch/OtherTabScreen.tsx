import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';

export function OtherTabScreen({ onTakeOver }: { onTakeOver: () => void }) {
  return (
    <>
      <TitleBar title="In use in another tab" />
      <Page>
        <Notice message="Rep Counter runs in one tab or window at a time, so that no set is lost. If you use it here, the other one stops, and a workout under way there can be saved here.">
          <Button label="Use it here" onPress={onTakeOver} />
        </Notice>
      </Page>
    </>
  );
}
