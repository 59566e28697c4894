import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { LiveFill, type LiveFillHandle } from '@/components/ui/LiveFill';
import type { Depth } from '@/lib/live/workout';
import { colors } from '@/lib/theme/colors';
import { liveDepth, useLive } from '@/stores/live';

/** The share of the gauge, at either end, that lies beyond the line which a rep must pass. */
const END_PERCENT = 18;
/** Bridges the gap between a slow phone's frames. */
const GLIDE_MS = 70;

function percentAt(depth: Depth): number {
  if (depth === null) return 0;
  if (depth === 'top') return END_PERCENT / 2;
  return Math.min(100, END_PERCENT + depth * (100 - 2 * END_PERCENT));
}

function End({ side, isNext }: { side: 'top' | 'bottom'; isNext: boolean }) {
  const Arrow = side === 'top' ? ArrowUp : ArrowDown;
  return (
    <View
      testID={`gauge-${side}`}
      className={classes(
        'absolute inset-x-0 items-center justify-center border-foreground',
        side === 'top' ? 'top-0 border-b-2' : 'bottom-0 border-t-2',
      )}
      style={{ height: `${END_PERCENT}%` }}
    >
      {isNext && <Arrow size={22} strokeWidth={3} color={colors.foreground} />}
    </View>
  );
}

/**
 * Fills downwards with the body. A rep passes the lower line and then the upper one, and an arrow
 * marks the next. It is green once deep enough, but amber while reps stop short of the top.
 */
export function DepthGauge() {
  const deepEnough = useLive((state) => state.phase === 'down');
  const shortOfTop = useLive((state) => state.cue === 'notStraightened');
  const fill = useRef<LiveFillHandle>(null);
  const needsTop = deepEnough || shortOfTop;
  const color = shortOfTop ? colors.amber : deepEnough ? colors.success : colors.accent;

  useEffect(() => {
    fill.current?.fillTo(percentAt(liveDepth.getState()), 0);
    return liveDepth.subscribe((depth) => fill.current?.fillTo(percentAt(depth), GLIDE_MS));
  }, []);

  return (
    <View
      accessible
      role="img"
      aria-label={needsTop ? 'Depth: come all the way up' : 'Depth: go down'}
      className="absolute bottom-3 right-3 top-[34%] w-10 overflow-hidden rounded-full border border-border bg-background/80"
    >
      <LiveFill ref={fill} color={color} />
      <End side="top" isNext={needsTop} />
      <End side="bottom" isNext={!needsTop} />
    </View>
  );
}
