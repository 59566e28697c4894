import { cva, type VariantProps } from 'class-variance-authority';
import { Children, useEffect } from 'react';
import { AccessibilityInfo, Platform, Text as NativeText, type TextProps } from 'react-native';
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

/** A browser reads an alert aloud by itself. To VoiceOver and TalkBack the role means nothing. */
function AlertText(props: TextProps) {
  const words = Children.toArray(props.children)
    .filter((child) => typeof child !== 'object')
    .join('');
  useEffect(() => {
    if (Platform.OS === 'web' || !words) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
  return <NativeText {...props} />;
}

export function Text({ kind, tabular, className, style, ...props }: Props) {
  const Base = props.role === 'alert' ? AlertText : NativeText;
  return (
    <Base
      className={classes(typeScale({ kind }), className)}
      style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
