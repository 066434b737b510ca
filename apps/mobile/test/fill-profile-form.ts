import { pickLocality } from './pick-locality.ts';
import { fillField, pickOption, pressControl } from './user-actions.ts';

/** Fills in every required field of the profile set-up. The app's language must be English. */
export async function fillProfileForm({ visibilityLabel = 'Nobody' } = {}) {
  await fillField('Full name', 'Marek Sowa');
  await pickLocality('Gdynia');
  await pickOption('Trades', 'Welder', 'checkbox');
  await pressControl('radio', visibilityLabel);
}
