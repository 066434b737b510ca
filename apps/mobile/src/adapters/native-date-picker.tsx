import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../ports/date-picker.ts';
import { Button } from '../ui/button.tsx';

// The native picker works with instants in the device's zone, which is also luxon's default zone.
function toLocalTime(date: string): Date {
  return DateTime.fromISO(date).toJSDate();
}

function toLocalDate(time: Date): string {
  return DateTime.fromJSDate(time).toISODate() ?? '';
}

/** The iOS wheels show the nearest date within the range, and report no change for it. */
function clampDate(date: string, minDate: string | undefined, maxDate: string | undefined): string {
  if (minDate !== undefined && date < minDate) return minDate;
  if (maxDate !== undefined && date > maxDate) return maxDate;
  return date;
}

export function NativeDatePicker({
  languageTag,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(toLocalTime(clampDate(value, minDate, maxDate)));
  const range = {
    minimumDate: minDate === undefined ? undefined : toLocalTime(minDate),
    maximumDate: maxDate === undefined ? undefined : toLocalTime(maxDate),
  };

  function confirmTime(selectedTime: Date): void {
    onClose();
    onChange(toLocalDate(selectedTime));
  }

  // Android shows a dialog with its own buttons. iOS shows inline wheels, which report every movement.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...range}
        value={time}
        onValueChange={(_event, selectedTime) => confirmTime(selectedTime)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <>
      <DateTimePicker
        {...range}
        display="spinner"
        locale={languageTag}
        value={time}
        onValueChange={(_event, selectedTime) => setTime(selectedTime)}
      />
      <Button variant="primary" label={t('common.done')} onPress={() => confirmTime(time)} />
    </>
  );
}
