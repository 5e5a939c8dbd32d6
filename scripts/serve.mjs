#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { serve } from './server.mjs';

// A browser keeps data for each address, port included. Another port would show an empty planner.
const PORT = 4217;

try {
  await serve(fileURLToPath(new URL('../dist', import.meta.url)), PORT);
  console.log(`Mindful Daily Planner is at http://localhost:${PORT}`);
} catch (error) {
  if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${PORT} is in use. If the planner is already running, open it in your browser. ` +
      'Otherwise stop the program that has the port: your data belongs to this one address.',
  );
  process.exit(1);
}
