/** The browser's Back belongs to the router. */
export function onBackButton(): () => void {
  return () => {};
}

export function onHistoryMove(listener: (path: string) => void): () => void {
  const report = (): void => listener(location.pathname);
  addEventListener('popstate', report);
  return () => removeEventListener('popstate', report);
}
