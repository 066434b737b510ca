import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from './user-actions.ts';

/** Opens a locality field or the location filter, and chooses the first suggestion named `name`. English only. */
export async function pickLocality(name, buttonName = 'City') {
  await pressButton(buttonName);
  await chooseLocalitySuggestion(name);
}

export async function chooseLocalitySuggestion(name) {
  await fillField('Town or village', name);
  const suggestionName = new RegExp(`^${RegExp.escape(name)}.*, (Poland|Germany|Austria)$`);
  const [suggestion] = await screen.findAllByRole('button', { name: suggestionName });
  await fireEvent.press(suggestion);
}
