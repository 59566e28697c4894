import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BusyContext } from './busy';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  /** Android's back button, and Escape in a browser. */
  onDismiss: () => void;
  /** An action is under way that cannot be stopped: the buttons are off, and the dialog stays. */
  busy?: boolean;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** A panel on a scrim, shown for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, busy = false, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => busy || onDismiss()}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background/80">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }}
          contentContainerClassName="grow items-center justify-center p-4"
        >
          <View className="w-full max-w-md gap-3 rounded-lg border border-border bg-card p-6">
            <Text kind="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {message !== undefined && <Text className="mb-1 text-subtle">{message}</Text>}
            <BusyContext value={busy}>{children}</BusyContext>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
