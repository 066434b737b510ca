/**
 * Resolves to the response with its timing and `outcome`: `success`, the error's `code`,
 * or `connection_failed` if no response arrived.
 */
export async function measureRequest(sendRequest) {
  const startedAt = performance.now();
  const { status, body } = await sendRequest().catch(() => ({ body: { code: 'connection_failed' } }));
  const finishedAt = performance.now();
  const outcome = status < 300 ? 'success' : body.code;
  return { outcome, status, body, startedAt, finishedAt, durationMs: finishedAt - startedAt };
}

export function getMaxDurationMs(results) {
  return Math.max(...results.map((result) => result.durationMs));
}

/** Maps each outcome that occurs in `results` to its count. */
export function countOutcomes(results) {
  const counts = {};
  for (const { outcome } of results) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
