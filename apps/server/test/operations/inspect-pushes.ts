import { expect } from 'vitest';

/** Every message that the push service has received, whether or not it responded. */
export function listPushMessages({ expoServer }) {
  return expoServer.requests.flatMap((request) => request.body);
}

export async function waitForNextPush(deployment) {
  const messageCount = listPushMessages(deployment).length;
  await expect.poll(() => listPushMessages(deployment).length).toBeGreaterThan(messageCount);
}
