import { buildServer, buildWebApp } from './lib/build.mjs';
import { install } from './lib/install.mjs';

await install();
await buildServer();
await buildWebApp();
