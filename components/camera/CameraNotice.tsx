import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme/colors';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** For whoever is asked to help. It goes last, so that it never pushes the buttons away. */
  smallPrint?: string | null;
  /** Buttons, side by side where they fit. */
  children?: ReactNode;
}

/** Says why nothing is being counted, in the camera's place. */
export function CameraNotice({ icon: Icon, title, message, smallPrint, children }: Props) {
  return (
    <ScrollView
      tabIndex={0}
      className="absolute inset-0 bg-background/90"
      contentContainerClassName="grow items-center justify-center gap-3 p-4"
    >
      <Icon size={32} color={colors.accent} />
      <View aria-live="polite" className="max-w-sm gap-1">
        <Text
          kind="figure"
          maxFontSizeMultiplier={1.25}
          role="heading"
          aria-level={2}
          className="text-center"
        >
          {title}
        </Text>
        <Text className="text-center text-subtle">{message}</Text>
      </View>
      <View className="max-w-sm flex-row flex-wrap justify-center gap-3">{children}</View>
      {smallPrint ? (
        <Text selectable kind="caption" className="max-w-sm text-center text-xs">
          {smallPrint}
        </Text>
      ) : null}
    </ScrollView>
  );
}
