import { expect, it } from 'vitest';
import { redactText } from './redact-text.ts';

it.each([
  ["<marek.o'neil+fach@mail.example.com> is busy", '<[email]> is busy'],
  ['/files/eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl', '/files/[token]'],
  ['ExponentPushToken[x-1_Y] is not registered', '[push token] is not registered'],
  [`/unsubscribe/1/${'0f'.repeat(32)}`, '/unsubscribe/1/[signature]'],
  ['invalid input syntax for type uuid: "Say "yes"\nby Friday"', 'invalid input syntax for type uuid: [value]'],
])('redacts %j', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

it.each([
  'offer 3f2b8c1e-9a4d-4e6f-8b7a-1c2d3e4f5a6b was not found',
  'new row for relation "messages" violates check constraint "messages_check"',
])('keeps the identifiers in %j', (text) => {
  expect(redactText(text)).toBe(text);
});
