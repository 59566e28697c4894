import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from './classes';

const typeScale = cva('text-foreground', {
  variants: {
    kind: {
      body: 'text-base',
      caption: 'text-sm text-subtle',
      title: 'text-lg font-semibold',
      figure: 'text-2xl font-bold',
    },
  },
  defaultVariants: { kind: 'body' },
});

type Props = TextProps &
  VariantProps<typeof typeScale> & {
    /** Digits of equal width, so that a changing number does not jitter. */
    tabular?: boolean;
  };

export function Text({ kind, tabular, className, style, ...props }: Props) {
  return (
    <NativeText
      className={classes(typeScale({ kind }), className)}
      style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
