import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/components/ui/classes';
import { live, useLive } from '@/stores/live';
import { CameraStage } from './CameraStage';
import { LeaveGuard } from './LeaveGuard';
import { StageBar } from './StageBar';
import { useStageMetrics } from './useStageMetrics';

/** What Setup, Live Session and Summary share. `children` is the panel beside the camera, or Summary. */
export function StageFrame({ children }: { children: ReactNode }) {
  const filming = useLive((state) => state.stage !== 'summary');
  const { landscape } = useStageMetrics();
  const { left, right } = useSafeAreaInsets();
  useEffect(() => live.close, []);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <StageBar />
      <View
        className={classes('flex-1', filming && landscape && 'flex-row')}
        style={filming && { paddingLeft: left, paddingRight: right }}
        onStartShouldSetResponderCapture={() => {
          live.touch();
          return false;
        }}
      >
        {filming && <CameraStage />}
        {children}
      </View>
      <LeaveGuard />
    </KeyboardAvoidingView>
  );
}
