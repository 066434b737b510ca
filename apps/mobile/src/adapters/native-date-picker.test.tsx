import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/create-i18n.ts';
import { NativeDatePicker } from './native-date-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it.each([
  ['2030-03-01', 10],
  ['2030-03-15', 15],
  ['2030-03-31', 20],
])('opens %s on day %i when the range is 10 to 20 March', async (value, expectedDay) => {
  await render(
    <I18nextProvider i18n={await createI18n('en')}>
      <NativeDatePicker value={value} minDate="2030-03-10" maxDate="2030-03-20" />
    </I18nextProvider>,
  );

  const [pickerProps] = DateTimePicker.mock.lastCall;
  expect(pickerProps.value).toEqual(new Date(2030, 2, expectedDay));
});
