import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  icon: LucideIcon;
  color: string;
  children: ReactNode;
  action?: ReactNode;
}

/** A line of news under the title bar. */
export function NoticeStrip({ icon: Icon, color, children, action }: Props) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      className="border-b-hairline border-border bg-card"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-9 w-full max-w-3xl flex-row items-center gap-3 self-center px-4 py-1.5">
        <Icon size={20} color={color} />
        <View className="flex-1">{children}</View>
        {action}
      </View>
    </View>
  );
}
