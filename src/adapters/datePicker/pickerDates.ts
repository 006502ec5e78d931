import { toLocalNoon } from '@/domain';
import type { DatePickerProps } from '@/services';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * Converts the dates to local noon. Omits a `minimumDate` after `maximumDate`, which occurs when
 * the device clock is set back and makes the picker throw.
 */
export function toPickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, keyof PickerDates>): PickerDates {
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    return toPickerDates({ value, maximumDate });
  }

  return {
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}
