import type { DatePickerProps } from '@fach/mobile/src/ports/date-picker.ts';
import type { ReactNode } from 'react';

export function BrowserDatePicker({ label, value, minDate, maxDate, onChange, onClose }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      autoFocus
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => {
        if (target.value) onChange(target.value);
      }}
      onBlur={onClose}
      style={{ fontSize: 16, padding: 12 }}
    />
  );
}
