import type { LucideIcon } from 'lucide-react-native';
import { colors } from '@/lib/theme/colors';
import { classes } from './classes';
import { Tappable, type TappableProps } from './Tappable';

type Props = Omit<TappableProps, 'children'> & { label: string; icon: LucideIcon };

export function IconButton({ label, icon: Icon, className, ...props }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      className={classes(
        'h-12 w-12 items-center justify-center rounded-lg active:bg-muted',
        props.disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon size={24} color={colors.accent} />
    </Tappable>
  );
}
