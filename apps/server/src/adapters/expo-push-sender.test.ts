import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { acceptMessages, startExpoServer } from '../../test/start-expo-server.ts';

const expoServer = await startExpoServer();
// The SDK reads the variable when it is imported.
vi.stubEnv('EXPO_BASE_URL', expoServer.url);
const { createExpoPushSender } = await import('./expo-push-sender.ts');

// An earlier test file in this process can have imported the SDK with its default origin, so the origin is replaced.
const nativeFetch = fetch;
vi.stubGlobal('fetch', (url, options) => nativeFetch(expoServer.url + new URL(url).pathname, options));

const EXPO_ERRORS = [
  ['DeviceNotRegistered', 'invalid_token'],
  ['MessageRateExceeded', 'retryable'],
  ['MessageTooBig', 'rejected'],
  ['InvalidCredentials', 'rejected'],
  ['MismatchSenderId', 'rejected'],
];
const MIXED_PROJECTS_RESPONSE = {
  status: 400,
  body: {
    errors: [
      {
        code: 'PUSH_TOO_MANY_EXPERIENCE_IDS',
        message: 'All push notification messages in the same request must be for the same project',
        details: { '@fach/app': ['a', 'c'], '@other/app': ['b'] },
      },
    ],
  },
};

let sender;

function buildMessages(tokens) {
  return tokens.map((to) => ({ to, title: 'Nowa wiadomość', body: 'Odra Stal', data: { type: 'message' } }));
}

function buildFullBatch() {
  return buildMessages(Array.from({ length: 100 }, (_item, index) => `token-${index}`));
}

function buildErrorResult(errorCode) {
  return { status: 'error', message: 'failed', details: { error: errorCode } };
}

beforeEach(() => {
  Object.assign(expoServer, { requests: [], handleRequest: acceptMessages });
  sender = createExpoPushSender('access-token');
});
afterEach(() => vi.useRealTimers());
afterAll(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
  expoServer.stop();
});

describe('sendMessages', () => {
  it('posts the messages with the access token and the Android channel', async () => {
    const [message] = buildMessages(['a']);

    await sender.sendMessages([message], 'immediate');

    expect(expoServer.requests).toMatchObject([
      {
        path: '/--/api/v2/push/send',
        authorization: 'Bearer access-token',
        body: [{ ...message, channelId: 'default' }],
      },
    ]);
  });

  it('returns the tickets of a full batch by index', async () => {
    const messages = buildFullBatch();

    const tickets = await sender.sendMessages(messages, 'bulk');

    expect(tickets).toEqual(messages.map(({ to }) => ({ status: 'accepted', receiptId: `receipt-${to}` })));
  });

  it.each(EXPO_ERRORS)('maps the ticket error %s to %s', async (errorCode, expectedStatus) => {
    expoServer.handleRequest = () => ({ body: { data: [buildErrorResult(errorCode)] } });

    const tickets = await sender.sendMessages(buildMessages(['a']), 'immediate');

    expect(tickets).toEqual([{ status: expectedStatus, errorCode }]);
  });

  it('rejects on status 503', async () => {
    expoServer.handleRequest = () => ({ status: 503, body: {} });

    await expect(sender.sendMessages(buildMessages(['a']), 'immediate')).rejects.toThrow('503');
  });

  it('rejects when the service does not respond within timeoutMs', async () => {
    expoServer.handleRequest = () => undefined;

    const request = createExpoPushSender(undefined, 50).sendMessages(buildMessages(['a']), 'immediate');

    await expect(request).rejects.toThrow('timeoutMs 50');
    await expect.poll(() => expoServer.requests, { timeout: 15_000 }).toHaveLength(1);
  });

  it('splits a batch that contains a token of another project', async () => {
    expoServer.handleRequest = vi.fn(acceptMessages).mockReturnValueOnce(MIXED_PROJECTS_RESPONSE);

    const tickets = await sender.sendMessages(buildMessages(['a', 'b', 'c']), 'bulk');

    expect(tickets.map((ticket) => ticket.receiptId)).toEqual(['receipt-a', 'receipt-b', 'receipt-c']);
  });

  it('keeps the tickets of one project when the request of another fails', async () => {
    expoServer.handleRequest = vi
      .fn()
      .mockReturnValueOnce(MIXED_PROJECTS_RESPONSE)
      .mockImplementationOnce(acceptMessages)
      .mockReturnValueOnce({ status: 403, body: {} });

    const tickets = await sender.sendMessages(buildMessages(['a', 'b', 'c']), 'bulk');

    expect(tickets.map((ticket) => ticket.status)).toEqual(['accepted', 'retryable', 'accepted']);
  });

  it('sends an immediate message while the 501st bulk message waits for the next second', async () => {
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout'] });
    const bulkRequests = Array.from({ length: 6 }, () => sender.sendMessages(buildFullBatch(), 'bulk'));
    await Promise.all(bulkRequests.slice(0, 5));

    await sender.sendMessages(buildMessages(['a']), 'immediate');
    await vi.advanceTimersByTimeAsync(1000);
    await bulkRequests[5];

    expect(expoServer.requests.map((request) => request.body.length)).toEqual([100, 100, 100, 100, 100, 1, 100]);
  });
});

describe('fetchReceipts', () => {
  it('returns only the available receipts', async () => {
    expoServer.handleRequest = () => ({ body: { data: { first: { status: 'ok' } } } });

    expect(await sender.fetchReceipts(['first', 'second'])).toEqual(new Map([['first', { status: 'delivered' }]]));
  });

  it.each(EXPO_ERRORS)('maps the receipt error %s to %s', async (errorCode, expectedStatus) => {
    expoServer.handleRequest = () => ({ body: { data: { first: buildErrorResult(errorCode) } } });

    const receipts = await sender.fetchReceipts(['first']);

    expect(receipts.get('first')).toEqual({ status: expectedStatus, errorCode });
  });

  it('requests at most 300 receipts at once', async () => {
    expoServer.handleRequest = () => ({ body: { data: {} } });

    await sender.fetchReceipts(Array.from({ length: 301 }, (_item, index) => `receipt-${index}`));

    expect(expoServer.requests.map((request) => request.body.ids.length)).toEqual([300, 1]);
  });
});
