import { getToday } from '@fach/domain/dates/dates';
import { addDuration } from '@fach/domain/dates/durations';
import { profileUpdateSchema } from '@fach/domain/profiles/profile-schemas';
import { getRegionCountry } from '@fach/domain/regions/regions';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { updateProfile } from '@fach/server/features/profiles/update-profile';
import { createDemoEntries } from './demo-entries.ts';
import { createDemoUser, type DemoTradesperson, pickItem } from './demo-marketplace.ts';
import tradespeople from './tradespeople.json' with { type: 'json' };

export async function createDemoTradespeople(dependencies: LocalDependencies): Promise<DemoTradesperson[]> {
  const demoTradespeople: DemoTradesperson[] = [];
  for (const [index, profile] of tradespeople.entries()) {
    const isPolish = getRegionCountry(profile.region) === 'PL';
    const email = `${normalizeSearchText(profile.displayName).replaceAll(' ', '.')}@example.com`;
    const user = await createDemoUser(dependencies, { email, role: 'tradesperson', locale: isPolish ? 'pl' : 'de' });
    const update = profileUpdateSchema.parse({
      ...profile,
      availability: pickItem(['available_now', 'available_now', 'available_from'], index),
      availableFrom: getToday(addDuration(new Date(), { days: 14 + index })),
      phone: `${isPolish ? '+48 600 000 0' : '+49 171 39200'}${10 + index}`,
      workCountries: [getRegionCountry(profile.region), ...pickItem([['DE'], ['DE', 'AT'], []], index)],
      visibleInSearch: index % 8 !== 7,
    });
    await updateProfile(dependencies, user.id, update);
    const tradesperson = { ...user, trades: profile.trades };
    await createDemoEntries(dependencies, tradesperson, index);
    demoTradespeople.push(tradesperson);
  }
  return demoTradespeople;
}
