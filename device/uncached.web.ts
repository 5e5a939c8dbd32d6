export const UNCACHED: { cache?: RequestCache; headers?: Record<string, string> } = {
  cache: 'no-store',
};
