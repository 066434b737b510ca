import { addDuration } from '@fach/domain/dates/durations';
import type { Clock } from '@fach/server/ports/clock';
import type { DurationLikeObject } from 'luxon';

/** Runs at the speed of the system clock, from a time that the caller can move. */
export interface FakeClock extends Clock {
  setNow: (now: Date | string) => void;
  advanceTime: (duration: DurationLikeObject) => void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;

  function getNow(): Date {
    return new Date(Date.now() + offsetMs);
  }

  function setNow(now: Date | string): void {
    offsetMs = new Date(now).getTime() - Date.now();
  }

  return { getNow, setNow, advanceTime: (duration) => setNow(addDuration(getNow(), duration)) };
}
