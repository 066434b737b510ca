import type { Dependencies } from '../ports/dependencies.ts';
import { type ApiError, hasErrorCode, NetworkError, parseApiError } from './api-errors.ts';

const REQUEST_TIMEOUT_MS = 20_000;

type QueryValue = string | number | boolean;
export type QueryParameters = Record<string, QueryValue | QueryValue[] | undefined>;

/** Sends one request with `headers` to `url`. It rejects only if no complete response arrives. */
type Transport = (url: string, headers: Record<string, string>) => Promise<{ status: number; body: string }>;

export interface ApiClient {
  get: <Result>(path: string, parameters?: QueryParameters) => Promise<Result>;
  post: <Result = undefined>(path: string, body?: object) => Promise<Result>;
  put: <Result = undefined>(path: string, body?: object) => Promise<Result>;
  patch: <Result>(path: string, body: object) => Promise<Result>;
  delete: (path: string) => Promise<undefined>;
  /** For a request that `fetch` cannot send, such as an upload with progress. */
  sendRequest: <Result>(path: string, transport: Transport) => Promise<Result>;
}

interface ApiClientOptions extends Pick<Dependencies, 'apiUrl' | 'appVersion' | 'fetch'> {
  getToken: () => string | undefined;
  onSessionRejected: (error: ApiError) => void;
  onUpdateRequired: () => void;
}

function formatQueryString(parameters: QueryParameters): string {
  const pairs = Object.entries(parameters).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, appVersion, fetch, getToken, onSessionRejected, onUpdateRequired } = options;

  async function sendRequest<Result>(path: string, transport: Transport): Promise<Result> {
    const token = getToken();
    const headers = { 'x-app-version': appVersion, ...(token && { authorization: `Bearer ${token}` }) };
    const { status, body } = await transport(apiUrl + path, headers).catch((cause: unknown) => {
      throw new NetworkError('the request received no complete response', { cause });
    });
    if (status < 400) {
      return (body === '' ? undefined : JSON.parse(body)) as Result;
    }

    const error = parseApiError(status, body);
    // A late response to an earlier session must not end the current one.
    if (token && token === getToken() && hasErrorCode(error, 'unauthenticated', 'account_suspended')) {
      onSessionRejected(error);
    }
    if (hasErrorCode(error, 'app_update_required')) {
      onUpdateRequired();
    }
    throw error;
  }

  function sendJson<Result>(method: string, path: string, body?: object): Promise<Result> {
    return sendRequest(path, async (url, headers) => {
      const response = await fetch(url, {
        method,
        headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { status: response.status, body: await response.text() };
    });
  }

  return {
    get: (path, parameters = {}) => sendJson('GET', path + formatQueryString(parameters)),
    post: (path, body) => sendJson('POST', path, body),
    put: (path, body) => sendJson('PUT', path, body),
    patch: (path, body) => sendJson('PATCH', path, body),
    delete: (path) => sendJson('DELETE', path),
    sendRequest,
  };
}
