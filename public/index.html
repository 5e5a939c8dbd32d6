<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f2fbf9" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <script src="/first-paint.js"></script>
    <style>
      /* The colours are ui/theme/palette.ts's backdrop, accent and strong border. */
      html {
        --backdrop: #f2fbf9;
        --accent: #027864;
        --scrollbar: #7ecfbd;
        color-scheme: light;
        background: var(--backdrop);
        scrollbar-color: var(--scrollbar) transparent;
      }
      html[data-theme='dark'] {
        --backdrop: #0f1b1b;
        --accent: #58d5ba;
        --scrollbar: #1e685f;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* A field's box shows its focus, and a heading or a sheet takes it only for screen readers. */
      [role='dialog'] div:not([tabindex]):focus-visible,
      [aria-invalid]:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      [data-list] > div > div {
        reading-flow: source-order;
      }
      /* A change in one row then needs no layout outside it. */
      [data-list] {
        contain: strict;
      }
      [data-cell] {
        contain: layout style;
        /* A browser would scroll after a row that the list reuses further on. */
        overflow-anchor: none;
      }
      /* first-paint.js sets the theme, unless the page's files are not at the root of its address. */
      #misplaced {
        display: none;
      }
      @media (scripting: enabled) {
        html:not([data-theme]) #misplaced {
          display: block;
          max-width: 30em;
          margin: 0 auto;
          padding: 20vh 24px 0;
          color: var(--accent);
          font: 1.1rem/1.5 system-ui;
        }
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-slide-from] {
          animation: slide-in 260ms cubic-bezier(0.2, 0.8, 0.3, 1);
        }
      }
      [data-slide-from='right'] {
        --start: 48px 0;
      }
      [data-slide-from='left'] {
        --start: -48px 0;
      }
      [data-slide-from='below'] {
        --start: 0 14px;
      }
      @keyframes slide-in {
        from {
          translate: var(--start);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Mindful Daily Planner needs JavaScript.</noscript>
    <p id="misplaced">
      Mindful Daily Planner could not find its files. It has to be at the root of an address, such
      as https://planner.example.com/, and not in a folder under it.
    </p>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
