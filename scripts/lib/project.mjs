// These scripts run in a bare clone, so they import packages only once those are installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');

export const inRoot = (...path) => join(ROOT, ...path);

export const readJson = path => JSON.parse(readFileSync(inRoot(path), 'utf8'));

/** The files below a folder, as paths from the root. */
export const filesIn = folder =>
  existsSync(inRoot(folder))
    ? readdirSync(inRoot(folder), { recursive: true })
        .map(path => join(folder, path))
        .sort()
    : [];

/** An installed package's program, as a command. */
export function tool(packageName, program = packageName) {
  const { bin } = readJson(join('node_modules', packageName, 'package.json'));
  return [
    process.execPath,
    inRoot('node_modules', packageName, bin[program] ?? bin),
  ];
}

export const NPM = process.env.npm_execpath?.endsWith('npm-cli.js')
  ? [process.execPath, process.env.npm_execpath]
  : ['npm'];

/** Set-up reports on stderr, which leaves stdout to the command that was asked for. */
export async function setUpStep(title, [program, ...args], cwd = ROOT) {
  console.error(`${title}…`);
  const [code] = await once(
    spawn(program, args, {
      cwd,
      stdio: ['ignore', process.stderr, process.stderr],
    }),
    'close',
  );
  if (code !== 0) {
    throw new Error(`${title} failed. The cause is above.`);
  }
}
