import * as Progress from '@rn-primitives/progress';
import { View } from 'react-native';
import { classes } from './classes';

interface Props {
  label: string;
  value: number;
  max: number;
  className?: string;
}

export function ProgressBar({ label, value, max, className }: Props) {
  const shown = Math.min(value, max);
  return (
    <Progress.Root
      aria-label={label}
      value={shown}
      max={max}
      className={classes('h-2 overflow-hidden rounded-full bg-muted', className)}
    >
      <View
        className={classes('h-full rounded-full', value >= max ? 'bg-success' : 'bg-accent')}
        style={{ width: `${(100 * shown) / max}%` }}
      />
    </Progress.Root>
  );
}
