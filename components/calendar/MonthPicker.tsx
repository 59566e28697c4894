import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { useState } from 'react';
import { View } from 'react-native';
import { Stepper } from '@/components/stats/Stepper';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { dateOf, dayOf, monthOf, shiftDay } from '@/lib/calendar/days';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import { useNow } from '@/stores/now';
import { DAY_CELL, MAX_DAY_FONT_SCALE, MonthLayout } from './MonthLayout';

interface Props {
  value: Day;
  onChange: (day: Day) => void;
}

/** A month from which to choose a day up to today. It goes in a dialog, whose width it fills. */
export function MonthPicker({ value, onChange }: Props) {
  const { today, weekStartsOn } = useNow();
  const [first, setFirst] = useState(`${monthOf(value < today ? value : today)}-01`);
  const days = Array.from({ length: getDaysInMonth(dateOf(first)) }, (_, n) => shiftDay(first, n));
  return (
    <View className="-mx-5">
      <Stepper
        noun="month"
        title={formatDay(first, 'monthYear')}
        hasEarlier
        hasLater={monthOf(first) < monthOf(today)}
        onStep={(step) => setFirst(dayOf(addMonths(dateOf(first), step)))}
      />
      <MonthLayout first={first} weekStartsOn={weekStartsOn}>
        {days.map((day, index) => (
          <Tappable
            key={day}
            role="radio"
            aria-label={formatDay(day, 'full')}
            aria-checked={day === value}
            disabled={day > today}
            onPress={() => onChange(day)}
            className={classes(DAY_CELL, 'h-11 active:opacity-70', day > today && 'opacity-30')}
          >
            <View
              className={classes(
                'h-10 w-10 items-center justify-center rounded-full border-2',
                day === today ? 'border-lilac' : 'border-transparent',
                day === value && 'bg-action',
              )}
            >
              <Text maxFontSizeMultiplier={MAX_DAY_FONT_SCALE} className="text-sm">
                {formatNumber(index + 1)}
              </Text>
            </View>
          </Tappable>
        ))}
      </MonthLayout>
    </View>
  );
}
