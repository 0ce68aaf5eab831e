import { buildServer, buildWebApp } from './lib/build.mjs';
import { installSqlite } from './lib/install.mjs';
import { setUp } from './lib/setUp.mjs';

await setUp([installSqlite, buildServer, buildWebApp]);
