/** Fetch options that keep a reply out of the HTTP cache. React Native has no real `cache` option. */
export const UNCACHED: { cache?: RequestCache; headers?: Record<string, string> } = {
  headers: { 'Cache-Control': 'no-store' },
};
