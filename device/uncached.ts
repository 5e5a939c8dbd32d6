/** Fetch options that keep a reply out of the HTTP cache. A device's fetch ignores `cache`. */
export const UNCACHED: { cache?: RequestCache; headers?: Record<string, string> } = {
  headers: { 'Cache-Control': 'no-store' },
};
