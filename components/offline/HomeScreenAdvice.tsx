import Share from 'lucide-react-native/icons/share';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme/colors';
import { useHistory } from '@/stores/history';
import { NoticeStrip } from './NoticeStrip';

/** Only Apple's browsers have `standalone`, and a Mac has no touch screen. */
const isIphoneTab = () =>
  'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;

/**
 * Safari clears a site's data after a week without a visit. An app on the Home Screen is spared,
 * but begins with storage of its own, so this is said before the first set.
 */
export function HomeScreenAdvice() {
  const hasSets = useHistory((state) => state.sessions.length > 0);
  if (hasSets || !isIphoneTab()) return null;
  return (
    <NoticeStrip icon={Share} color={colors.amber}>
      <Text className="text-sm">
        Your history is safe only once this app is on your Home Screen. Tap Share, then Add to Home
        Screen, and train from there.
      </Text>
    </NoticeStrip>
  );
}
