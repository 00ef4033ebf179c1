import { create, isCancel } from 'axios';
import { API_URL } from '../config';
import { toApiError } from './ApiError';

const TIMEOUT_MS = 12_000;

const failureListeners = new Set();
const answerListeners = new Set();
let signedInToken = null;

const subscribeTo = (listeners) => (listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

/** Calls `listener(apiError, { method, url, token })` for each failure. Returns the unsubscribe. */
export const onRequestFailure = subscribeTo(failureListeners);

/** Calls `listener()` whenever the API answers, even with a refusal. */
export const onServerAnswer = subscribeTo(answerListeners);

export function setSignedInToken(token) {
  signedInToken = token;
}

/** Sends the signed-in token, unless the request's config has its own `token` (null for none). */
export const client = create({ baseURL: API_URL, timeout: TIMEOUT_MS });

client.interceptors.request.use((config) => {
  if (config.token === undefined) config.token = signedInToken;
  if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
  return config;
});

client.interceptors.response.use(
  (response) => {
    answerListeners.forEach((listener) => listener());
    return response;
  },
  (failure) => {
    if (isCancel(failure) || !failure.isAxiosError) throw failure;
    const error = toApiError(failure);
    if (error.answered) answerListeners.forEach((listener) => listener());

    const { method, url, token } = failure.config ?? {};
    failureListeners.forEach((listener) => listener(error, { method, url, token }));
    throw error;
  },
);
