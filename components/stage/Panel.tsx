import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/components/ui/classes';
import { useStageMetrics } from './useStageMetrics';

/** The controls: under the camera when upright, beside it when on its side. */
export function Panel({ children, footer }: { children?: ReactNode; footer?: ReactNode }) {
  const { landscape, panelWidth } = useStageMetrics();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={classes(
        'shrink border-border bg-card',
        landscape ? 'border-l-hairline' : 'border-t-hairline',
      )}
      style={{ width: panelWidth, paddingBottom: bottom }}
    >
      {children && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-between gap-2 px-4 py-3"
        >
          {children}
        </ScrollView>
      )}
      {footer && <View className="border-t-hairline border-border px-4 pb-3 pt-2">{footer}</View>}
    </View>
  );
}
