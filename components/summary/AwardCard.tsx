import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme/colors';

interface Props {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function AwardCard({ icon: Icon, title, children }: Props) {
  return (
    <Card className="flex-row items-center gap-4 border-amber/60 bg-amber/10">
      <Icon size={28} color={colors.amber} />
      <View className="flex-1">
        <Text kind="title" className="text-amber">
          {title}
        </Text>
        {children}
      </View>
    </Card>
  );
}
