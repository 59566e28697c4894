import type { ReactNode, Ref } from 'react';

export interface LivePathHandle {
  draw(path: string): void;
}

export interface LivePathProps {
  ref: Ref<LivePathHandle>;
  stroke: string;
  strokeWidth: number;
}

/** An SVG path that is redrawn without a React render. A browser needs no Reanimated for it. */
export function LivePath(props: LivePathProps): ReactNode;
