import { PALETTES, type Scheme, type ThemePreference } from './palette';

// Settings load late in the browser, so public/first-paint.js reads this copy of the theme.
const KEY = 'theme';

export function themeWindow(preference: ThemePreference, scheme: Scheme): void {
  document.documentElement.dataset.theme = scheme;
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', PALETTES[scheme].backdrop);
  try {
    if (preference === 'system') localStorage.removeItem(KEY);
    else localStorage.setItem(KEY, preference);
  } catch {
    // Storage is blocked or full, which costs only the colour of the next launch's first frame.
  }
}

export function launchTheme(): ThemePreference {
  try {
    const stored = localStorage.getItem(KEY);
    return stored === 'light' || stored === 'dark' ? stored : 'system';
  } catch {
    return 'system';
  }
}
