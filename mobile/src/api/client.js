import { SECOND } from '@family/common/time';
import { Mutex } from 'async-mutex';
import axios from 'axios';
import { bearerToken, endCredentials, loadCredentials, replaceCredentials } from './credentials';
import { currentServer } from './serverAddress';

const CONNECTION = { timeout: 20 * SECOND };
/** How long a screen waits before it tries a failed load again. */
export const RELOAD_AFTER_MS = 15 * SECOND;
const STALE_TOKEN_CODES = ['TOKEN_EXPIRED', 'UNAUTHENTICATED'];
const FINAL_REFUSAL_CODES = ['REFRESH_REFUSED', 'DEVICE_REMOVED'];

class ApiError extends Error {
  constructor({ message, code, status = null, field = null, offline = false }) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, status, field, offline });
  }
}

/** Resolves to the reply's body, and rejects with an ApiError. */
export const api = axios.create(CONNECTION);

/** Calls the server at `address` with no token, so it is safe for any server. */
export async function callWithoutToken(address, request) {
  try {
    return (await axios.request({ ...CONNECTION, ...request, baseURL: address })).data;
  } catch (failure) {
    throw toApiError(failure);
  }
}

const refreshing = new Mutex();

api.interceptors.request.use(async (request) => {
  request.credentials = await (request.isRetry ? loadCredentials() : freshCredentials());
  request.baseURL = currentServer();
  if (!request.baseURL) throw toApiError({});
  if (request.credentials) {
    request.headers.Authorization = `Bearer ${bearerToken(request.credentials)}`;
  }
  return request;
});

api.interceptors.response.use(
  (reply) => {
    // Tokens that one server gave must never be kept for a server that was chosen meanwhile.
    if (reply.config.baseURL !== currentServer()) throw toApiError({});
    return reply.data;
  },
  async (failure) => {
    if (!axios.isAxiosError(failure) || axios.isCancel(failure)) throw failure;
    const error = toApiError(failure);
    const { credentials, isRetry, baseURL } = failure.config;
    if (error.status !== 401 || !credentials || baseURL !== currentServer()) throw error;
    if (isRetry && STALE_TOKEN_CODES.includes(error.code)) throw error;
    if (!(await recoverFromRefusal(error.code, credentials))) throw error;
    return api.request({ ...failure.config, isRetry: true });
  },
);

/** The stored credentials, refreshed first when they are about to expire. */
export async function freshCredentials() {
  const credentials = await loadCredentials();
  if (!credentials?.refreshToken || Date.now() < credentials.refreshAt) return credentials;
  await refresh(credentials);
  return loadCredentials();
}

/**
 * Acts on a refused token, and says whether trying again is worthwhile. Only the server's own
 * codes end a sign-in: a 401 from a proxy or a hotel's Wi-Fi page does not.
 */
export async function recoverFromRefusal(code, credentials) {
  const stale = STALE_TOKEN_CODES.includes(code);
  if (stale && credentials.refreshToken) {
    await refresh(credentials);
    return true;
  }
  if (stale || FINAL_REFUSAL_CODES.includes(code)) await endCredentials(credentials);
  return false;
}

function refresh(stale) {
  return refreshing.runExclusive(async () => {
    const { refreshToken } = stale;
    if ((await loadCredentials())?.refreshToken !== refreshToken) return;
    try {
      const request = { method: 'post', url: '/auth/refresh', data: { refreshToken } };
      await replaceCredentials(stale, await callWithoutToken(currentServer(), request));
    } catch (error) {
      if (FINAL_REFUSAL_CODES.includes(error.code)) await endCredentials(stale);
      throw error;
    }
  });
}

function toApiError({ response }) {
  if (!response) {
    const message = 'The server cannot be reached. Check your connection and try again.';
    return new ApiError({ message, code: 'OFFLINE', offline: true });
  }
  const { error, code, field } = response.data ?? {};
  const { status } = response;
  if (error && code) return new ApiError({ message: error, code, field, status });
  const message = 'The server is not answering properly. Try again in a moment.';
  return new ApiError({ message, code: 'UNEXPECTED_REPLY', status });
}
