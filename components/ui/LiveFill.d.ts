import type { ReactNode, Ref } from 'react';

export interface LiveFillHandle {
  /** Moves at an even speed to this share of the parent's height. */
  fillTo(percent: number, durationMs: number): void;
}

export interface LiveFillProps {
  ref: Ref<LiveFillHandle>;
  color: string;
}

/** A block whose height changes without a React render. A browser needs no Reanimated for it. */
export function LiveFill(props: LiveFillProps): ReactNode;
