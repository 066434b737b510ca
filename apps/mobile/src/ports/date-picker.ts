/** All dates are `YYYY-MM-DD`. The picker is open while it is mounted. */
export interface DatePickerProps {
  label: string;
  languageTag: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}
