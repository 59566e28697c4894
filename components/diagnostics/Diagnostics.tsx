import { setStringAsync } from 'expo-clipboard';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { diagnose, type Diagnosis } from '@/lib/diagnostics/diagnose';
import { colors } from '@/lib/theme/colors';

const VERDICTS = {
  testing: {
    mark: <ActivityIndicator aria-label="Testing" color={colors.accent} />,
    words: 'Testing pose detection…',
  },
  passed: { mark: <CircleCheck color={colors.success} />, words: 'Pose detection works' },
  failed: { mark: <CircleX color={colors.danger} />, words: 'Pose detection failed' },
};

function Report({ text, onRerun }: { text: string; onRerun: () => void }) {
  const [copied, setCopied] = useState<boolean>();
  const copy = () => setStringAsync(text).then(setCopied, () => setCopied(false));
  return (
    <Card title="Report">
      <Text selectable testID="diagnostics-report" className="text-sm leading-6">
        {text}
      </Text>
      <Text kind="caption">It holds no picture of you, and goes only where you paste it.</Text>
      {copied === false && <ErrorText>Could not copy. Select the text and copy that.</ErrorText>}
      <View className="flex-row flex-wrap gap-3">
        <Button label={copied ? 'Copied' : 'Copy report'} className="grow" onPress={copy} />
        <Button label="Test again" look="outline" className="grow" onPress={onRerun} />
      </View>
    </Card>
  );
}

export function Diagnostics() {
  const [diagnosis, setDiagnosis] = useState<Diagnosis>();
  useEffect(() => {
    if (diagnosis) return;
    const leaving = new AbortController();
    void diagnose(leaving.signal).then((found) => leaving.signal.aborted || setDiagnosis(found));
    return () => leaving.abort();
  }, [diagnosis]);
  const { mark, words } = VERDICTS[diagnosis?.verdict ?? 'testing'];

  return (
    <>
      <Card>
        <View aria-live="polite" className="flex-row items-center gap-3">
          {mark}
          <Text kind="title" className="flex-1">
            {words}
          </Text>
        </View>
        <Text kind="caption">
          The test looks for a drawn figure in a built-in picture. The camera stays off.
        </Text>
      </Card>
      {diagnosis && <Report text={diagnosis.report} onRerun={() => setDiagnosis(undefined)} />}
    </>
  );
}
