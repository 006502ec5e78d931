import { toLocalNoon } from '@/domain';
import type { DatePickerProps } from '@/services';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * Converts the dates to local noon, and clamps `value` to the range: iOS displays a clamped date
 * without reporting it. Omits a `minimumDate` after `maximumDate`, for which the picker throws.
 */
export function toPickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, keyof PickerDates>): PickerDates {
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    return toPickerDates({ value, maximumDate });
  }

  let clampedValue = value;
  if (minimumDate && value < minimumDate) clampedValue = minimumDate;
  if (maximumDate && value > maximumDate) clampedValue = maximumDate;

  return {
    value: toLocalNoon(clampedValue),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}
