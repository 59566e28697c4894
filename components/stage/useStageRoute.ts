import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Stage } from '@/lib/live/flow';
import { useLive } from '@/stores/live';

const ROUTES = {
  setup: '/setup',
  countdown: '/setup',
  live: '/live',
  summary: '/summary',
} as const satisfies Record<Stage, string>;

export const goHome = () => router.dismissTo('/');

/** The live flow decides the screen: this leaves `own` for the right route, or Home without one. */
export function useStageRoute(own: (typeof ROUTES)[Stage]) {
  const wanted = useLive((state) => (state.open ? ROUTES[state.stage] : null));
  useEffect(() => {
    // Setup may have opened it since this render.
    const { open, stage, exercise } = useLive.getState();
    if (!open) goHome();
    else if (ROUTES[stage] !== own)
      router.replace({ pathname: ROUTES[stage], params: { exercise } });
  }, [own, wanted]);
}
