import { Text } from '@/components/ui/Text';
import { DOWNLOAD_MB, useDownloadedMb } from '@/lib/pose/model-download';

/** What the wait is for, while the camera and the models start. */
export function StartingMessage() {
  const downloadedMb = useDownloadedMb();
  return (
    <Text tabular className="text-center text-subtle">
      {downloadedMb === null
        ? 'Starting the camera…'
        : `Downloading pose detection: ${downloadedMb} of ${DOWNLOAD_MB} MB`}
    </Text>
  );
}
