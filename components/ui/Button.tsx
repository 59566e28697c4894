import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { colors } from '@/lib/theme/colors';
import { BusyContext } from './busy';
import { classes } from './classes';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const surface = cva('flex-row items-center justify-center gap-2 rounded-lg active:opacity-70', {
  variants: {
    look: {
      filled: 'bg-action',
      outline: 'border border-border bg-background',
      ghost: '',
      /** Leads to a question that destroys, without drawing the eye. */
      caution: '',
      destructive: 'bg-destructive',
    },
    size: { regular: 'min-h-12 min-w-12 px-4 py-2', large: 'min-h-20 gap-3 px-6 py-3' },
  },
  defaultVariants: { look: 'filled', size: 'regular' },
});

type Props = Omit<TappableProps, 'children'> &
  VariantProps<typeof surface> & {
    label: string;
    icon?: LucideIcon;
    /** In a bar or row that cannot wrap, the label follows the text setting only part of the way. */
    tight?: boolean;
  };

export function Button({ label, icon: Icon, look, size, tight, className, ...props }: Props) {
  const large = size === 'large';
  const disabled = useContext(BusyContext) || props.disabled;
  return (
    <Tappable
      role="button"
      aria-label={label}
      className={classes(surface({ look, size }), disabled && 'opacity-50', className)}
      {...props}
      disabled={disabled}
    >
      {Icon && (
        <Icon
          size={large ? 28 : 20}
          color={look === 'caution' ? colors.danger : colors.foreground}
        />
      )}
      <Text
        maxFontSizeMultiplier={tight ? 1.25 : undefined}
        className={classes(
          'shrink text-center font-semibold',
          large && 'text-2xl',
          look === 'caution' && 'text-danger',
        )}
      >
        {label}
      </Text>
    </Tappable>
  );
}
