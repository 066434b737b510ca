import { getToday } from '@fach/domain/dates/dates';
import { addDuration } from '@fach/domain/dates/durations';
import { getRegionCurrency, MINOR_UNITS_PER_UNIT } from '@fach/domain/offers/money';
import { type NewOffer, newOfferSchema } from '@fach/domain/offers/offer-schemas';
import type { WorkConditions } from '@fach/domain/offers/work-conditions';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { closeOffer } from '@fach/server/features/offers/close-offer';
import { publishOffer } from '@fach/server/features/offers/publish-offer';
import { type DemoCompany, type DemoOffer, pickItem, setClockHoursAgo } from './demo-marketplace.ts';
import offerTexts from './offer-texts.json' with { type: 'json' };

const OFFER_COUNT = 80;
const CLOSED_OFFER_COUNT = 5;
const HOURS_BETWEEN_OFFERS = 7;

const LOCAL_CONDITIONS: Partial<WorkConditions>[] = [
  { contractForm: 'employment', weeklyHours: 40 },
  { contractForm: 'employment', accommodation: 'free', transport: 'provided' },
  { contractForm: 'civil_contract' },
];
const CROSS_BORDER_CONDITIONS: Partial<WorkConditions>[] = [
  { contractForm: 'employment', weeklyHours: 40, accommodation: 'free', rotation: { workWeeks: 4, homeWeeks: 1 } },
  {
    contractForm: 'agency',
    contractCountry: 'PL',
    dailyAllowance: { amount: 2800, currency: 'EUR' },
    accommodation: 'paid',
    accommodationMonthlyCost: { amount: 35_000, currency: 'EUR' },
    transport: 'reimbursed',
  },
  { contractForm: 'employment', weeklyHours: 38.5, accommodation: 'none' },
];

function buildOffer(company: DemoCompany, index: number): NewOffer {
  const companyTexts = company.trades.flatMap((trade) =>
    offerTexts.filter((text) => text.trade === trade && text.locale === company.locale),
  );
  const { minHourlyPay, maxHourlyPay, ...text } = pickItem(companyTexts, index);
  const isContract = index === 3;
  const conditions = pickItem(company.locale === 'pl' ? LOCAL_CONDITIONS : CROSS_BORDER_CONDITIONS, index);
  return newOfferSchema.parse({
    ...text,
    type: isContract ? 'contract' : 'job',
    region: company.region,
    city: pickItem(company.cities, index),
    pay: {
      minAmount: Math.round(minHourlyPay * MINOR_UNITS_PER_UNIT),
      maxAmount: Math.round(maxHourlyPay * MINOR_UNITS_PER_UNIT),
      currency: getRegionCurrency(company.region),
      period: 'hour',
      basis: isContract ? 'invoice' : 'gross',
    },
    workConditions: isContract ? { contractForm: 'self_employed' } : conditions,
    startDate: getToday(addDuration(new Date(), { weeks: 2 + index })),
  });
}

/** Returns the offers newest first. */
export async function createDemoOffers(
  dependencies: LocalDependencies,
  companies: DemoCompany[],
): Promise<DemoOffer[]> {
  const offers: DemoOffer[] = [];
  for (let index = 0; index < OFFER_COUNT; index++) {
    const company = pickItem(companies, index);
    const offer = buildOffer(company, Math.floor(index / companies.length));
    const ageHours = (index + 1) * HOURS_BETWEEN_OFFERS;
    setClockHoursAgo(dependencies, ageHours);
    offers.push({ id: await publishOffer(dependencies, company.id, offer), trade: offer.trade, company, ageHours });
  }
  return offers;
}

export async function closeOldestDemoOffers(dependencies: LocalDependencies, offers: DemoOffer[]): Promise<void> {
  setClockHoursAgo(dependencies, 24);
  for (const offer of offers.slice(-CLOSED_OFFER_COUNT)) {
    await closeOffer(dependencies, offer.company.id, offer.id);
  }
}
