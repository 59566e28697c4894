import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { colors } from '@/lib/theme/colors';

/** The icon and colour of each kind of verdict. Only a gain is green. */
export const LOOKS = {
  up: { Icon: TrendingUp, color: colors.success },
  down: { Icon: TrendingDown, color: colors.danger },
  steady: { Icon: MoveRight, color: colors.lilac },
  early: { Icon: Hourglass, color: colors.lilac },
  back: { Icon: RotateCcw, color: colors.lilac },
  idle: { Icon: CirclePause, color: colors.subtle },
};
