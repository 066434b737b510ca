// SQLSTATE classes 08 (connection), 53 (resources) and 57 (timeout, shutdown), and a deadlock.
const SERVER_ERROR_PATTERN = /^(08|53|57)\w{3}$|^40P01$/;
const DRIVER_ERROR_PATTERN = /^(CONNECTION_(CLOSED|ENDED|DESTROYED)|(CONNECT|QUEUE|QUERY)_TIMEOUT)$/;
const SOCKET_ERROR_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** Socket errors count as the database's, because every other adapter's errors are converted where it is called. */
export function isDatabaseUnavailableError(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return [SERVER_ERROR_PATTERN, DRIVER_ERROR_PATTERN, SOCKET_ERROR_PATTERN].some((pattern) => pattern.test(code));
}
