import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Stepper } from '@/components/stats/Stepper';
import { classes } from '@/components/ui/classes';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { dateOf, dayOf, monthOf, shiftDay } from '@/lib/calendar/days';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import { useNow, useToday } from '@/stores/now';
import { dayName } from './day-name';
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

/** A day up to today: a tap for each day back, or a calendar for more. */
export function DayPicker({ value, onChange }: Props) {
  const today = useToday();
  const [open, setOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function choose(day: Day) {
    onChange(day);
    setOpen(false);
  }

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
        <IconButton label="Calendar" aria-expanded={open} icon={CalendarDays} onPress={toggle} />
      </View>
      {open && <MonthPicker key={monthOf(value)} value={value} onChange={choose} />}
    </View>
  );
}
