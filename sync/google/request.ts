import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import * as v from 'valibot';

import { UNCACHED } from '@/device/uncached';
import type { ProblemCode } from '@/planner/sources/problem';

import { SyncError } from '../source';
import { type GoogleApi, TIMEOUT, UNREACHABLE } from './endpoints';
import { accessToken, refreshAccessToken, signedOut } from './tokens';

type Call = {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  query?: Record<string, string>;
  body?: object;
};

/** Each part of `path` is escaped. Resolves to the reply's JSON, or null if it has none. */
export type GoogleRequest = (api: GoogleApi, path: string[], call?: Call) => Promise<unknown>;

type Reply = { status: number; json: unknown };

const REQUESTS_AT_ONCE = 8;

const JSON_BODY = v.fallback(v.pipe(v.string(), v.parseJson()), null);

const ERROR_BODY = v.fallback(
  v.object({
    error: v.object({
      message: v.fallback(v.string(), ''),
      errors: v.fallback(v.array(v.object({ reason: v.string() })), []),
    }),
  }),
  { error: { message: '', errors: [] } },
);

function errorFor(api: GoogleApi, { status, json }: Reply): SyncError {
  const { message, errors } = v.parse(ERROR_BODY, json).error;
  const reasons = errors.map(({ reason }) => reason).join();
  const because = (failure: SyncError['failure'], code: ProblemCode): SyncError =>
    new SyncError(failure, message, { code, detail: api.name });
  if (status === 429 || (status === 403 && /LimitExceeded|quotaExceeded/.test(reasons))) {
    return because('unreachable', 'rate-limited');
  }
  if (status >= 500 || status === 408) return because('unreachable', 'server-trouble');
  if (reasons.includes('accessNotConfigured')) return because('denied', 'api-disabled');
  if (reasons.includes('insufficientPermissions')) return because('denied', 'scope-missing');
  if (status === 404 || status === 410)
    return new SyncError('not-found', 'Google no longer has it.');
  return new SyncError('rejected', `Google refused: ${message || `error ${status}`}`);
}

/** Requests for one sync. They share one token, and one refresh when it has expired. */
export function createGoogleRequest(signal: AbortSignal): GoogleRequest {
  let token: Promise<string> | undefined;
  const inTurn = pLimit(REQUESTS_AT_ONCE);

  async function send(url: string, { method = 'GET', body }: Call, bearer: string): Promise<Reply> {
    // A write that timed out must not arrive later, after the pull that looked for it.
    const stopper = new AbortController();
    const stop = (): void => stopper.abort();
    signal.addEventListener('abort', stop);
    if (signal.aborted) stop();
    const exchange = async (): Promise<Reply> => {
      const response = await fetch(url, {
        // Replies hold the user's tasks, which "Delete all data" could not reach in a cache.
        ...UNCACHED,
        method,
        headers: {
          ...UNCACHED.headers,
          Authorization: `Bearer ${bearer}`,
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: stopper.signal,
      });
      return { status: response.status, json: v.parse(JSON_BODY, await response.text()) };
    };
    try {
      return await pTimeout(exchange(), { milliseconds: TIMEOUT });
    } catch {
      stop();
      throw new SyncError('unreachable', UNREACHABLE);
    } finally {
      signal.removeEventListener('abort', stop);
    }
  }

  return async (api, path, call = {}) => {
    const query = call.query ? `?${new URLSearchParams(call.query).toString()}` : '';
    const escaped = path.map((part) => (part === '@me' ? part : encodeURIComponent(part)));
    const url = api.root + escaped.join('/') + query;
    const used = (token ??= accessToken());
    let reply = await inTurn(send, url, call, await used);
    if (reply.status === 401) {
      if (token === used) token = refreshAccessToken(signal);
      reply = await inTurn(send, url, call, await token);
      if (reply.status === 401) throw await signedOut(signal);
    }
    if (reply.status >= 300) throw errorFor(api, reply);
    return reply.json;
  };
}
