/** Returns the body of a request that arranges a test, and throws if the request fails. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) {
    throw new Error(`request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
