import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { TipsDialog } from '@/components/tips/TipsDialog';
import { Button } from '@/components/ui/Button';
import { useLive } from '@/stores/live';

export function FormTipsButton() {
  const exercise = useLive((state) => state.exercise);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Form tips" look="outline" icon={Lightbulb} onPress={() => setOpen(true)} />
      {open && <TipsDialog exercise={exercise} onClose={() => setOpen(false)} />}
    </>
  );
}
