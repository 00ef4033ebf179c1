/**
 * A failed request. `status` is null when no answer came: `code` is then `timeout`, or
 * `unreachable` when the server could not be reached at all.
 */
export class ApiError extends Error {
  constructor({ status = null, code, fields = {}, details = {}, retryAfter = null }) {
    super(`Request failed: ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
    this.retryAfter = retryAfter;
    this.unreachable = code === 'unreachable';
    // `unavailable` is what a proxy says in place of an API that is down.
    this.answered = status !== null && code !== 'unavailable';
  }
}

export function toApiError({ response, code: axiosCode }) {
  if (!response) {
    const timedOut = axiosCode === 'ECONNABORTED' || axiosCode === 'ETIMEDOUT';
    return new ApiError({ code: timedOut ? 'timeout' : 'unreachable' });
  }

  // A proxy in front of the API answers without the API's error body.
  const details = response.data?.error ?? {};
  return new ApiError({
    status: response.status,
    code: details.code ?? (response.status >= 500 ? 'unavailable' : 'unknown'),
    fields: details.fields ?? {},
    details,
    retryAfter: Number(response.headers?.['retry-after']) || null,
  });
}
