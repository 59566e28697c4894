import { Button } from '@/components/ui/Button';
import { plural } from '@/lib/locale/numbers';
import { live } from '@/stores/live';

const ROUND = 'rounded-full px-2';

interface Props {
  setId: string;
  by: 1 | -1;
  disabled?: boolean;
}

export function CorrectButton({ setId, by, disabled }: Props) {
  return (
    <Button
      tight
      repeatable
      label={by > 0 ? '+1' : '−1'}
      look="outline"
      className={ROUND}
      disabled={disabled}
      onPress={() => live.correct(setId, by)}
    />
  );
}

export function AddPartialsButton({ setId, count }: { setId: string; count: number }) {
  if (count === 0) return null;
  return (
    <Button
      tight
      label="Add"
      aria-label={`Add ${plural(count, 'partial rep')}`}
      look="outline"
      className={`${ROUND} border-amber`}
      onPress={() => live.addPartials(setId)}
    />
  );
}
