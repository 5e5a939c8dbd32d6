/** The browser build reaches itself and Google's token endpoint and two APIs, and nothing else. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // On a host that sets cross-origin isolation, Expo starts SQLite's worker through a blob.
  "worker-src 'self' blob:",
  // react-native-web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "connect-src 'self' https://oauth2.googleapis.com/token https://tasks.googleapis.com/tasks/v1/ https://www.googleapis.com/calendar/v3/",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
