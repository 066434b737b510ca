import { toFieldError } from '@fach/domain/errors/field-errors';
import { LOCALES } from '@fach/domain/locales/locales';
import { offerInputSchema } from '@fach/domain/offers/offer-schemas';
import { HOURLY_PAY, OFFER_INPUT, WORK_CONDITIONS } from '@fach/server/test/factories/offer-factories';
import { offerFormSchema } from './offer-form-schema.ts';
import { toOfferFormValues } from './offer-form-values.ts';

const MINIMAL_OFFER = offerInputSchema.parse(OFFER_INPUT);

function parseForm({ pay, workConditions, ...otherValues }) {
  const values = toOfferFormValues(MINIMAL_OFFER, 'en');
  return offerFormSchema.safeParse(
    {
      ...values,
      ...otherValues,
      pay: { ...values.pay, ...pay },
      workConditions: { ...values.workConditions, ...workConditions },
    },
    { reportInput: true },
  );
}

it('reads blank optional fields as null', () => {
  expect(parseForm({}).data).toEqual(MINIMAL_OFFER);
});

it.each(LOCALES)('reads back the values of a complete offer in locale %s', (locale) => {
  const offer = { ...MINIMAL_OFFER, pay: HOURLY_PAY, workConditions: WORK_CONDITIONS };

  expect(offerFormSchema.parse(toOfferFormValues(offer, locale))).toEqual(offer);
});

it('ignores the hidden cost of free accommodation', () => {
  const workConditions = { accommodation: 'free', accommodationMonthlyCost: { amount: '1.200', currency: 'PLN' } };

  expect(parseForm({ workConditions }).data.workConditions.accommodationMonthlyCost).toBeNull();
});

it.each([
  ['requiredLanguages', 'required', { requiredLanguages: undefined }],
  ['region', 'required', { region: null }],
  ['pay.minAmount', 'required', { pay: { maxAmount: '30' } }],
  ['pay.minAmount', 'ambiguous_amount', { region: 'AT-4', pay: { minAmount: '4.500' } }],
  ['pay.maxAmount', 'max_below_min', { pay: { minAmount: '30', maxAmount: '25' } }],
  ['workConditions.weeklyHours', 'invalid', { workConditions: { weeklyHours: '40h' } }],
  [
    'workConditions.rotation.homeWeeks',
    'required',
    { workConditions: { rotation: { workWeeks: '4', homeWeeks: '' } } },
  ],
])('reports %s as %s', (path, code, values) => {
  expect(parseForm(values).error.issues.map(toFieldError)).toEqual([{ path, code }]);
});
