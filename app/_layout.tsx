import '../global.css';
import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Launch } from '@/components/launch/Launch';
import { LaunchDialogs } from '@/components/launch/LaunchDialogs';
import { DialogHost } from '@/components/ui/DialogHost';
import { RootView } from '@/components/ui/RootView';
import { stackSetup } from '@/components/ui/stack-setup';
import { TapShield } from '@/components/ui/TapShield';
import { colors } from '@/lib/theme/colors';
import { navigationTheme } from '@/lib/theme/navigation';

export { CrashScreen as ErrorBoundary } from '@/components/launch/CrashScreen';

// A screen opened by its address has the tabs beneath it, so that Back always leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <RootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      <Launch>
        <ThemeProvider value={navigationTheme}>
          <Stack {...stackSetup} />
          <LaunchDialogs />
          <DialogHost />
        </ThemeProvider>
      </Launch>
      <TapShield />
    </RootView>
  );
}
