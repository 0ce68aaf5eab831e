// The packaged command, run from a checkout.
import { buildServer, buildWebApp } from './lib/build.mjs';
import { installSqlite } from './lib/install.mjs';
import { setUp } from './lib/setUp.mjs';

const isServing = ['demo', 'serve'].includes(process.argv[2]);
await setUp([installSqlite, buildServer, ...(isServing ? [buildWebApp] : [])]);
await import('../dist/main.js');
