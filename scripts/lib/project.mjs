// These scripts run in a bare clone, so they import packages only after `install`.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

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
export function setUpStep(title, [program, ...args], cwd = ROOT) {
  console.error(`${title}…`);
  const { status, error } = spawnSync(program, args, {
    cwd,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) {
    console.error(
      `${title} failed. ${error?.message ?? 'The cause is above.'}`,
    );
    process.exit(1);
  }
}
