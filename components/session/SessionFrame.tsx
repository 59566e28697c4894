import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/components/ui/classes';
import { session, useSession } from '@/stores/session';
import { CameraStage } from './CameraStage';
import { LeaveGuard } from './LeaveGuard';
import { SessionBar } from './SessionBar';
import { useSessionMetrics } from './use-session-metrics';

/** What the session's screens share. `children` is the panel beside the camera, or Summary. */
export function SessionFrame({ children }: { children: ReactNode }) {
  const filming = useSession((state) => state.stage !== 'summary');
  const { landscape } = useSessionMetrics();
  const { left, right } = useSafeAreaInsets();
  useEffect(() => session.close, []);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <SessionBar />
      <View
        className={classes('flex-1', filming && landscape && 'flex-row')}
        style={filming && { paddingLeft: left, paddingRight: right }}
        onStartShouldSetResponderCapture={() => {
          session.touch();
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
