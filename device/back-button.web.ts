/** The browser's Back belongs to the router. */
export function onBackButton(): () => void {
  return () => {};
}
