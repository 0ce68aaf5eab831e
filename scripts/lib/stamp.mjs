import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { inRoot } from './project.mjs';

/** Does the work unless `stampFile` shows that it was done since these files last changed. */
export async function whenChanged(stampFile, sources, work) {
  const hash = createHash('sha256');
  for (const path of sources) {
    const { size, mtimeMs } = statSync(inRoot(path));
    hash.update(`${path} ${size} ${mtimeMs}\n`);
  }
  const stamp = hash.digest('hex');
  const file = inRoot(stampFile);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== stamp) {
    await work();
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, stamp);
  }
}
