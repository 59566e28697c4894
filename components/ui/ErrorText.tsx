import type { ReactNode } from 'react';
import { Text } from './Text';

export function ErrorText({ children }: { children: ReactNode }) {
  return (
    <Text role="alert" className="text-sm text-danger">
      {children}
    </Text>
  );
}
