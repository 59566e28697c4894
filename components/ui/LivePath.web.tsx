import { useImperativeHandle, useRef } from 'react';
import type { LivePathProps } from './LivePath';

export function LivePath({ ref, ...stroke }: LivePathProps) {
  const element = useRef<SVGPathElement>(null);
  useImperativeHandle(
    ref,
    () => ({ draw: (path) => element.current?.setAttribute('d', path) }),
    [],
  );
  return <path ref={element} {...stroke} />;
}
