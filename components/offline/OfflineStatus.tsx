import { useIsFocused } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useOpenDialogs } from '@/components/ui/open-dialogs';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { installApp, useInstall } from '@/lib/offline/install';
import { colors } from '@/lib/theme/colors';
import { useSettings } from '@/stores/settings';
import { queued } from '@/stores/storage';
import { NoticeStrip } from './NoticeStrip';

/** Lets a tap that is under way finish first. */
const RELOAD_DELAY_MS = 1000;

const REMEDIES = {
  download: 'The download stopped. Check your connection.',
  storage: 'This browser has no room for it. Free 25 MB.',
};

function Progress({ percent }: { percent: number }) {
  return (
    <NoticeStrip icon={Download} color={colors.accent}>
      <View className="flex-row items-center gap-3">
        <Text kind="caption">Saving for offline use</Text>
        <ProgressBar label="Saving for offline use" value={percent} max={100} className="flex-1" />
        <Text kind="caption" tabular>{`${percent}%`}</Text>
      </View>
    </NoticeStrip>
  );
}

/** The stored copy takes over, with the model's threads, while nothing but Home is open. */
function Reloading() {
  const hasDialog = useOpenDialogs((open) => open.size > 0);
  useEffect(() => {
    if (hasDialog) return;
    let isWanted = true;
    // In turn with the writes, so that an import under way is not cut short.
    setTimeout(
      queued(async () => isWanted && location.reload()),
      RELOAD_DELAY_MS,
    );
    return () => void (isWanted = false);
  }, [hasDialog]);
  return <Progress percent={100} />;
}

/** Shown once, until Home is left. */
function Ready() {
  const [isNews] = useState(() => !useSettings.getState().settings.offlineNoticeShown);
  useEffect(() => {
    if (isNews) void useSettings.getState().update({ offlineNoticeShown: true });
  }, [isNews]);
  if (!isNews) return null;
  return (
    <NoticeStrip icon={CircleCheck} color={colors.success}>
      <Text role="alert" className="text-sm font-semibold">
        Ready offline
      </Text>
    </NoticeStrip>
  );
}

export function OfflineStatus() {
  const install = useInstall();
  if (!useIsFocused() || install.status === 'none') return null;
  if (install.status === 'downloading') return <Progress percent={install.percent} />;
  if (install.status === 'needsReload') return <Reloading />;
  if (install.status === 'ready') return <Ready />;
  return (
    <NoticeStrip
      icon={CloudOff}
      color={colors.danger}
      action={<Button label="Try again" look="outline" onPress={installApp} />}
    >
      <Text role="alert" className="text-sm">
        Not saved for offline use. {REMEDIES[install.failure]}
      </Text>
    </NoticeStrip>
  );
}
