import { dequal } from 'dequal/lite';
import * as v from 'valibot';

import { SyncError } from '../source';
import type { GoogleApi } from './endpoints';
import { PAGE } from './replies';
import type { GoogleRequest } from './request';

export type Listed = { api: GoogleApi; path: string[]; query: Record<string, string> };

/** Where a listing's pages began last time, and whether that differed from the time before. */
export type Bookmark = { tokens?: string[]; shifting?: boolean };

export function malformed(api: GoogleApi): SyncError {
  return new SyncError('malformed', `${api.name} sent a reply that could not be read.`);
}

/**
 * Every item of a listing, unparsed. Each page names the next, so a long one is slow to follow.
 * The bookmark's pages are therefore asked for at once, and each is used only if it is then named.
 */
export async function readPages(
  request: GoogleRequest,
  { api, path, query }: Listed,
  bookmark: Bookmark = {},
  onPage?: (count: number) => void,
): Promise<unknown[]> {
  const ask = (pageToken?: string): Promise<unknown> =>
    request(api, path, { query: { ...query, ...(pageToken && { pageToken }) } });
  let reply = ask();
  const expected = bookmark.shifting ? [] : (bookmark.tokens ?? []);
  const ahead = new Map(expected.map((token) => [token, ask(token)]));
  const allAnswered = Promise.allSettled(ahead.values());

  const items: unknown[] = [];
  const tokens: string[] = [];
  try {
    for (;;) {
      const page = v.safeParse(PAGE, await reply);
      if (!page.success) throw malformed(api);
      items.push(...page.output.items);
      onPage?.(page.output.items.length);
      const next = page.output.nextPageToken;
      if (!next) return items;
      if (tokens.includes(next)) throw malformed(api);
      tokens.push(next);
      reply = ahead.get(next) ?? ask(next);
    }
  } finally {
    bookmark.shifting = !dequal(bookmark.tokens ?? tokens, tokens);
    bookmark.tokens = tokens;
    await allAnswered;
  }
}
