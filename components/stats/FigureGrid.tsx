import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Figure, type FigureProps } from '@/components/ui/Figure';

export const LARGE_TEXT = 1.2;

/** Two figures a row, or one with large text. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-y-3">{children}</View>;
}

export function GridFigure(props: FigureProps) {
  const { fontScale } = useWindowDimensions();
  return <Figure className={fontScale > LARGE_TEXT ? 'w-full' : 'w-1/2 pr-2'} {...props} />;
}
