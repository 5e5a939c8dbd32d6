import { serve } from '../scripts/server.mjs';

const [directory, port] = process.argv.slice(2);
await serve(directory, Number(port));
