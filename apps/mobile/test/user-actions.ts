import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Waits until the control is shown and enabled, and presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressTab(name) {
  await fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a picker, searches it for `optionName` and chooses that option. The app's language must be English. */
export async function pickOption(pickerName, optionName, role = 'radio') {
  await pressButton(pickerName);
  await fireEvent.changeText(await screen.findByPlaceholderText('Search'), optionName);
  await pressControl(role, optionName);
  if (role === 'checkbox') {
    await pressButton('Done');
  }
}

export async function pickDate(label, date) {
  await pressButton(label);
  await fillField('Date picker', date);
}

export function navigateBack() {
  return act(() => router.back());
}
