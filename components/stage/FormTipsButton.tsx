import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { TipsDialog } from '@/components/tips/TipsDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLive } from '@/stores/live';

export function FormTipsButton({ compact }: { compact?: boolean }) {
  const exercise = useLive((state) => state.exercise);
  const [open, setOpen] = useState(false);
  const props = { label: 'Form tips', icon: Lightbulb, onPress: () => setOpen(true) };
  return (
    <>
      {compact ? <IconButton {...props} /> : <Button look="outline" {...props} />}
      {open && <TipsDialog exercise={exercise} onClose={() => setOpen(false)} />}
    </>
  );
}
