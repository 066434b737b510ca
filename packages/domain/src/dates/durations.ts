import { Duration, type DurationLikeObject } from 'luxon';

export function addDuration(time: Date, duration: DurationLikeObject): Date {
  return new Date(time.getTime() + Duration.fromObject(duration).toMillis());
}

export function subtractDuration(time: Date, duration: DurationLikeObject): Date {
  return new Date(time.getTime() - Duration.fromObject(duration).toMillis());
}
