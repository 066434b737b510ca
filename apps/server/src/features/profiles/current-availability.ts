import type { Availability } from '@fach/domain/profiles/availability';
import { type RawBuilder, sql } from 'kysely';

/** A profile whose `availableFrom` has been reached reads and filters as available now. */
export function selectCurrentAvailability(today: string): RawBuilder<Availability | null> {
  return sql`case
    when tradesperson_profiles.available_from <= ${today} then 'available_now'
    else tradesperson_profiles.availability
  end`;
}

export function selectFutureAvailableFrom(today: string): RawBuilder<string | null> {
  return sql`case when tradesperson_profiles.available_from > ${today} then tradesperson_profiles.available_from end`;
}
