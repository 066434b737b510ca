import { getToday } from '@fach/domain/dates/dates';
import { addDuration } from '@fach/domain/dates/durations';
import { type NewOffer, newOfferSchema } from '@fach/domain/offers/offer-schemas';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { closeOffer } from '@fach/server/features/offers/close-offer';
import { publishOffer } from '@fach/server/features/offers/publish-offer';
import { type DemoCompany, type DemoOffer, pickItem, setClockHoursAgo } from './demo-marketplace.ts';
import offerTexts from './offer-texts.json' with { type: 'json' };

const OFFER_COUNT = 80;
const CLOSED_OFFER_COUNT = 5;
const HOURS_BETWEEN_OFFERS = 7;

function buildOffer(company: DemoCompany, index: number): NewOffer {
  const companyTexts = company.trades.flatMap((trade) =>
    offerTexts.filter((text) => text.trade === trade && text.locale === company.locale),
  );
  const { minHourlyPay, maxHourlyPay, ...text } = pickItem(companyTexts, index);
  return newOfferSchema.parse({
    ...text,
    type: index === 3 ? 'contract' : 'job',
    region: company.region,
    city: pickItem(company.cities, index),
    payText: `${minHourlyPay}–${maxHourlyPay} ${company.locale === 'pl' ? 'zł/godz.' : '€/Std.'} brutto`,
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
