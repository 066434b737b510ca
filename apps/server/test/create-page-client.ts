/** An HTTP client for server-rendered pages. It keeps cookies and follows no redirect. */
export function createPageClient(baseUrl) {
  // In a phone test, the global `fetch` is jest-expo's stub.
  const { fetch } = globalThis.nodeRuntime ?? globalThis;
  const cookies = new Map();

  async function sendRequest(path, { headers, ...options } = {}) {
    const cookie = [...cookies.values()].join('; ');
    const response = await fetch(baseUrl + path, { ...options, headers: { cookie, ...headers }, redirect: 'manual' });
    for (const setCookie of response.headers.getSetCookie()) {
      cookies.set(setCookie.split('=')[0], setCookie.split(';')[0]);
    }
    return { status: response.status, headers: response.headers, body: await response.text() };
  }

  return {
    cookies,
    get: (path, headers?) => sendRequest(path, { headers }),
    postForm: (path, fields) =>
      sendRequest(path, {
        method: 'POST',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: String(new URLSearchParams(fields)),
      }),
  };
}

export function readHiddenField(page, name) {
  return new RegExp(`name="${name}" value="([^"]+)"`).exec(page.body)[1];
}
