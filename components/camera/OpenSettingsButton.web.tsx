import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { live } from '@/stores/live';

/** A page cannot open the browser's settings, so this says where they are. */
export function OpenSettingsButton() {
  const [explaining, setExplaining] = useState(false);
  const close = () => setExplaining(false);
  return (
    <>
      <Button label="Open Settings" onPress={() => setExplaining(true)} />
      {explaining && (
        <Dialog
          title="Allow the camera for this site"
          message="Select the icon at the left of the address bar, open the site’s settings and set Camera to Allow."
          onDismiss={close}
        >
          <Button label="Try again" onPress={live.resume} />
          <Button label="Close" look="outline" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
