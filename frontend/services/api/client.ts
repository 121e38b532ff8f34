import { errorSchema } from '@mynah/core/api/common';
import { upgradeReasonOf } from '@mynah/core/plans';
import { openPaywall } from '@/stores/paywall';
import { isRefused, refuseToken, useSession } from '@/stores/session';
import { ApiError } from './api-error';
import { apiUrl } from './server-url';

const TIME_LIMIT_MS = 20_000;

interface Options {
  query?: Record<string, string | number | boolean | undefined>;
  timeLimitMs?: number;
}

function searchOf(query: Options['query'] = {}) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return given.length ? `?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}` : '';
}

/** The time limit covers the reply's body too. */
async function exchange(url: string, init: RequestInit, timeLimitMs = TIME_LIMIT_MS) {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), timeLimitMs);
  try {
    const response = await fetch(url, { ...init, signal: limit.signal });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return { response, content: isJson ? (JSON.parse(text) as unknown) : text };
  } catch {
    throw new ApiError(0, limit.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function request<Reply>(method: string, path: string, body: unknown, options: Options = {}) {
  const session = useSession.getState();
  const { token } = session;
  // Asked as a guest, the server would say that the user's own things do not exist, and their screens would close.
  if (isRefused(session) && !path.startsWith('/auth/')) throw new ApiError(401, 'unauthorized');
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body !== undefined && { 'content-type': 'application/json' }),
  };
  const url = apiUrl(path) + searchOf(options.query);
  const { response, content } = await exchange(
    url,
    { method, headers, body: JSON.stringify(body) },
    options.timeLimitMs,
  );
  // The API never answers with a page: that is a proxy, or a Wi-Fi network asking for a login.
  if (response.headers.get('content-type')?.includes('html')) throw new ApiError(0, 'unreachable');
  if (response.ok) return content as Reply;

  if (response.status === 401 && token) refuseToken(token);
  const problem = errorSchema.safeParse(content).data?.error;
  const upgradeReason = upgradeReasonOf(problem?.code);
  if (upgradeReason) openPaywall(upgradeReason);
  throw new ApiError(response.status, problem?.code ?? 'unavailable', problem?.message);
}

/** Calls the API as the signed-in user. Every failure is an `ApiError`. */
export const http = {
  get: <Reply>(path: string, options?: Options) => request<Reply>('GET', path, undefined, options),
  post: <Reply = void>(path: string, body?: unknown, options?: Options) => request<Reply>('POST', path, body, options),
  put: <Reply = void>(path: string, body?: unknown, options?: Options) => request<Reply>('PUT', path, body, options),
  patch: <Reply = void>(path: string, body: unknown) => request<Reply>('PATCH', path, body),
  delete: <Reply = void>(path: string, body?: unknown) => request<Reply>('DELETE', path, body),
};
