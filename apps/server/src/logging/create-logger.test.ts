import { expect, it } from 'vitest';
import { createLogger } from './create-logger.ts';

function logError(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ err: error });
  return JSON.parse(lines[0]);
}

it('redacts the message that pino copies from an error', () => {
  expect(logError(new Error('marek@example.com is busy')).msg).toBe('[email] is busy');
});

it('omits the row that a database error carries', () => {
  const error = Object.assign(new Error('insert failed'), { detail: 'Failing row contains (Marek Sowa).' });

  expect(JSON.stringify(logError(error))).not.toContain('Marek Sowa');
});
