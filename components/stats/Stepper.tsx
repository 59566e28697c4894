import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** Completes the buttons' names: "Earlier month". */
  noun: string;
  hasEarlier: boolean;
  hasLater: boolean;
  /** -1 for earlier, 1 for later. */
  onStep: (step: number) => void;
}

export function Stepper({ title, noun, hasEarlier, hasLater, onStep }: Props) {
  return (
    <View className="flex-row items-center">
      <IconButton
        repeatable
        label={`Earlier ${noun}`}
        icon={ChevronLeft}
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <View accessible aria-live="polite" className="flex-1">
        <Text className="text-center font-semibold">{title}</Text>
      </View>
      <IconButton
        repeatable
        label={`Later ${noun}`}
        icon={ChevronRight}
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
