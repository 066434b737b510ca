/** An HTTP client whose requests resolve to `{ status, headers, body }` for every status. */
export function createTestClient(baseUrl, token?) {
  async function sendRequest(method, path, { body, headers } = {}) {
    const isJsonBody = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJsonBody && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJsonBody ? JSON.stringify(body) : body,
    });
    const isJsonResponse = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJsonResponse ? response.json() : response.text()),
    };
  }

  return {
    get: (path, headers?) => sendRequest('GET', path, { headers }),
    post: (path, body?, headers?) => sendRequest('POST', path, { body, headers }),
    put: (path, body?) => sendRequest('PUT', path, { body }),
    patch: (path, body) => sendRequest('PATCH', path, { body }),
    delete: (path) => sendRequest('DELETE', path),
  };
}
