// npm runs this after an install in a checkout, before packing, and for an install from git.
import { rmSync } from 'node:fs';
import { buildServer, buildWebApp } from './lib/build.mjs';
import { filesIn, inRoot } from './lib/project.mjs';
import { setUp } from './lib/setUp.mjs';

// Earlier builds leave chunks behind, which don't belong in a package.
filesIn('dist')
  .filter(path => /^dist.([^/\\]+\.js|\.server)$/.test(path))
  .forEach(path => rmSync(inRoot(path)));
await setUp([buildServer, buildWebApp]);
