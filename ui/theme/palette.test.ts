import { readFileSync } from 'node:fs';

import { PALETTES } from './palette';

test.each(['light', 'dark'])(
  'the page’s own %s colours, drawn before any script, are the palette’s',
  (scheme) => {
    const { backdrop, accent, borderStrong } = PALETTES[scheme];
    expect(readFileSync('public/index.html', 'utf8')).toMatch(
      new RegExp(
        `--backdrop: ${backdrop};\\s+--accent: ${accent};\\s+--scrollbar: ${borderStrong};\\s+color-scheme: ${scheme}`,
      ),
    );
  },
);
