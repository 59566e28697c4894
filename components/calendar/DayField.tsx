import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { Stepper } from '@/components/stats/Stepper';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { shiftDay } from '@/lib/calendar/days';
import type { Day } from '@/lib/model/day';
import { useToday } from '@/stores/now';
import { dayName } from './day-name';

interface Props {
  value: Day;
  onChange: (day: Day) => void;
  onOpenCalendar: () => void;
}

/** A day up to today: a tap for each day back, or a calendar for more. */
export function DayField({ value, onChange, onOpenCalendar }: Props) {
  const today = useToday();
  return (
    <View className="gap-1">
      <Text kind="caption">Date</Text>
      <View className="flex-row items-center rounded-lg border border-border bg-background">
        <View className="flex-1">
          <Stepper
            noun="day"
            title={dayName(value, today, 'date')}
            hasEarlier
            hasLater={value < today}
            onStep={(step) => onChange(shiftDay(value, step))}
          />
        </View>
        <IconButton label="Calendar" icon={CalendarDays} onPress={onOpenCalendar} />
      </View>
    </View>
  );
}
