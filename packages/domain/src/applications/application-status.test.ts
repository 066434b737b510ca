import { expect, it } from 'vitest';
import { getNextStatuses } from './application-status.ts';

it.each([
  ['submitted', ['shortlisted', 'accepted', 'rejected']],
  ['shortlisted', ['accepted', 'rejected']],
])('lets a company change %s to %j', (status, expectedStatuses) => {
  expect(getNextStatuses(status, 'company')).toEqual(expectedStatuses);
});

it.each(['submitted', 'shortlisted'])('lets a tradesperson only withdraw from %s', (status) => {
  expect(getNextStatuses(status, 'tradesperson')).toEqual(['withdrawn']);
});

it.each(['accepted', 'rejected', 'withdrawn'])('treats %s as final', (status) => {
  expect([...getNextStatuses(status, 'company'), ...getNextStatuses(status, 'tradesperson')]).toEqual([]);
});
