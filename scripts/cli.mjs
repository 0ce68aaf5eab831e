// The packaged command, run from a checkout.
import { buildServer, buildWebApp } from './lib/build.mjs';
import { install } from './lib/install.mjs';

await install();
await buildServer();
if (['demo', 'serve'].includes(process.argv[2])) {
  await buildWebApp();
}
await import('../dist/main.js');
