import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme/colors';

interface Props {
  title: string;
  /** What is inside, in a few words. */
  hint: string;
  children: ReactNode;
}

/** A card that is one line until it is tapped. Its content is not computed until then. */
export function FoldedCard({ title, hint, children }: Props) {
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card className="gap-0 p-0">
      <Tappable
        role="button"
        aria-label={title}
        aria-expanded={open}
        accessibilityHint={hint}
        onPress={() => setOpen(!open)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-70"
      >
        <Text kind="title">{title}</Text>
        <Text kind="caption" className="flex-1 text-right">
          {hint}
        </Text>
        <Chevron size={20} color={colors.subtle} />
      </Tappable>
      {open && <View className="gap-3 px-4 pb-4">{children}</View>}
    </Card>
  );
}
