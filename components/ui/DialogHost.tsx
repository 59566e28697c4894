import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BusyContext } from './busy';
import { useOpenDialogs, type DialogProps } from './open-dialogs';
import { StillWorking } from './StillWorking';
import { TapShield } from './TapShield';
import { Text } from './Text';

function Panel({
  title,
  message,
  busy = false,
  children,
  covered,
}: DialogProps & { covered: boolean }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[
        { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right },
        covered && { display: 'none' },
      ]}
      contentContainerClassName="grow items-center justify-center p-4"
    >
      <View className="w-full max-w-md gap-3 rounded-lg border border-border bg-card p-6">
        <Text kind="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {message !== undefined && <Text className="mb-1 text-subtle">{message}</Text>}
        <BusyContext value={busy}>
          <StillWorking />
          {children}
        </BusyContext>
      </View>
    </ScrollView>
  );
}

/**
 * The app's only Modal. It shows the newest open dialog, and those beneath keep their state.
 * On iOS a second Modal is not presented, and can leave an unseen view that takes every touch:
 * https://github.com/facebook/react-native/issues/52790
 */
export function DialogHost() {
  const open = [...useOpenDialogs()];
  const newest = open.at(-1)?.[1];
  if (!newest) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={newest.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => newest.busy || newest.onDismiss()}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background/80">
        {open.map(([id, dialog]) => (
          <Panel key={id} {...dialog} covered={dialog !== newest} />
        ))}
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
