import { useImperativeHandle, useRef } from 'react';
import type { LiveFillProps } from './LiveFill';

export function LiveFill({ ref, color }: LiveFillProps) {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      fillTo(percent, durationMs) {
        element.current!.style.transition = `height ${durationMs}ms linear`;
        element.current!.style.height = `${percent}%`;
      },
    }),
    [],
  );
  return <div ref={element} data-testid="live-fill" style={{ backgroundColor: color }} />;
}
