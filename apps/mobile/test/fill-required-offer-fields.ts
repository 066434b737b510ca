import { fillField, pickOption, pressControl } from './user-actions.ts';

/** Fills the new-offer form so that it can be published. The app's language must be English. */
export async function fillRequiredOfferFields() {
  await fillField('Title', 'Welder MIG/MAG');
  await pickOption('Trade', 'Welder');
  await fillField('Description', 'Hull sections, two shifts.');
  await pressControl('checkbox', 'No particular language');
}
