import { expect, it } from 'vitest';
import { canSendTemplate, isResolvedBy, listReplyOptions } from './message-templates.ts';

const CALL_PROPOSAL = { template: 'propose_call', parameters: { date: '2030-01-14', time: '16:00' } };

it('repeats the proposed time in the confirmation', () => {
  expect(listReplyOptions(CALL_PROPOSAL)).toContainEqual({ ...CALL_PROPOSAL, template: 'confirm_call' });
});

it.each([
  ['ask_start_date', 'tradesperson'],
  ['ask_expected_pay', 'tradesperson'],
  ['request_document', 'tradesperson'],
  ['ask_pay', 'company'],
  ['ask_accommodation', 'company'],
  ['ask_room_occupancy', 'company'],
  ['ask_transport', 'company'],
  ['ask_tools', 'company'],
])('offers replies to %s that the %s may send', (template, role) => {
  const replies = listReplyOptions({ template, parameters: {} });

  expect(new Set(replies.map((reply) => canSendTemplate(reply.template, role)))).toEqual(new Set([true]));
});

it.each([
  ['confirm_call', true],
  ['propose_call', true],
  ['ask_pay', false],
])('reports whether %s resolves a call proposal', (template, expectedResult) => {
  expect(isResolvedBy(CALL_PROPOSAL, { ...CALL_PROPOSAL, template })).toBe(expectedResult);
});

it('does not resolve a document request with the reply for another qualification', () => {
  const request = { template: 'request_document', parameters: { qualification: 'first_aid' } };
  const reply = { template: 'reply_document', parameters: { qualification: 'adr', choice: 'not_held' } };

  expect(isResolvedBy(request, reply)).toBe(false);
});
