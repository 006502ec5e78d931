import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import {
  addDays,
  getDateInMonth,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  toLocalNoon,
  type IsoDate,
  type MonthIndex,
} from '@/domain';
import { useDateFormatter } from '@/i18n';
import type { DatePickerProps } from '@/services';
import { createStylesHook, RADIUS, TOUCH_TARGET } from '@/theme';

import { FakeDatePicker, isDateInRange } from '../fakes/FakeDatePicker';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const WEEK_COUNT = 6;

/** Lists whole weeks, from the Sunday on or before the month's first day. */
function listGridDates(monthIndex: MonthIndex): IsoDate[] {
  const firstDate = getDateInMonth(monthIndex, 1);
  const firstWeekday = toLocalNoon(firstDate).getDay();
  return Array.from({ length: WEEK_COUNT * WEEKDAY_INITIALS.length }, (_, index) =>
    addDays(firstDate, index - firstWeekday),
  );
}

function MonthCalendar(props: DatePickerProps) {
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(props.value));
  const { formatMonthYear } = useDateFormatter();
  const styles = useStyles();
  const shiftMonth = (monthCount: number) => setMonthIndex(monthIndex + monthCount);

  function renderDay(date: IsoDate) {
    if (getMonthIndex(date) !== monthIndex) return <View key={date} style={styles.cell} />;
    const isSelected = date === props.value;
    const isDisabled = !isDateInRange(date, props);
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={date}
        disabled={isDisabled}
        onPress={() => props.onConfirm(date)}
        style={[styles.cell, isSelected && styles.selected, isDisabled && styles.disabled]}
      >
        <AppText color={isSelected ? 'onPrimary' : 'text'}>{getDayOfMonth(date)}</AppText>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-double-left"
          label="Previous year"
          onPress={() => shiftMonth(-MONTHS_PER_YEAR)}
        />
        <IconButton icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
        <AppText variant="bodyStrong" align="center" style={styles.title}>
          {formatMonthYear(monthIndex)}
        </AppText>
        <IconButton icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
        <IconButton
          icon="chevron-double-right"
          label="Next year"
          onPress={() => shiftMonth(MONTHS_PER_YEAR)}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} aria-hidden color="textSecondary" style={styles.weekday}>
            {initial}
          </AppText>
        ))}
        {listGridDates(monthIndex).map(renderDay)}
      </View>
    </View>
  );
}

/** Adds a calendar, in which a tap chooses the day, to the picker that the tests type into. */
export function CalendarDatePicker(props: DatePickerProps) {
  return (
    <FakeDatePicker {...props}>
      <MonthCalendar {...props} />
    </FakeDatePicker>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', textAlign: 'center' },
  cell: { width: '14.28%', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  selected: { borderRadius: RADIUS.full, backgroundColor: colors.primary },
  disabled: { opacity: 0.38 },
}));
