import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { pathToFileURL } from 'node:url';
import { runCli, startCli } from '../../server/test/support/cli';
import { scratchFolder } from '../../server/test/support/scratch';
import { inRoot, NPM, readJson, ROOT } from '../lib/project.mjs';

// A user's terminal has none of the variables that `npm test` sets for its own package.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|NODE_TEST)/.test(name),
  ),
);
// Each install may compile SQLite, which needn't be fast here.
Object.assign(env, { CFLAGS: '-O0', CXXFLAGS: '-O0' });
const run = (cwd: string, [program, ...args]: string[]) =>
  execFileSync(program!, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

async function assertInstallWorks(t: TestContext, source: string) {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'package.json'), '{}');
  run(cwd, [...NPM, 'install', '--no-audit', '--prefer-offline', source]);
  const installed = run(cwd, [...NPM, 'ls', '--all', '--parseable']);
  assert.doesNotMatch(
    installed,
    /node_modules.@?(react|metro|babel|vite|hermes)/,
  );

  const options = {
    cwd,
    command: [join(cwd, 'node_modules/.bin/conference-congress')],
  };
  const demo = await startCli(['demo'], options);
  t.after(() => demo.stop());
  const page = await (await fetch(demo.url)).text();
  const [, script] = page.match(/<script[^>]* src="(.+?)"/)!;
  assert.equal((await fetch(demo.url + script)).status, 200);

  writeFileSync(
    join(cwd, 'programme.csv'),
    'Session title,Date,Start,End\nOpening,2027-04-06,09:00,10:00\n',
  );
  const { stdout, stderr } = await runCli(
    ['import', 'programme.csv', '--timezone', 'Europe/Vienna', '--json'],
    options,
  );
  assert.match(stdout, /"sessions": ?1\b/, stderr);
}

test("installed from npm pack's tarball, the command runs demo and import", async t => {
  // Packed from a copy, because packing rebuilds dist/, which other tests are using.
  const copy = scratchFolder();
  const fields = { ...readJson('package.json'), scripts: {} };
  writeFileSync(join(copy, 'package.json'), JSON.stringify(fields));
  cpSync(inRoot('dist'), join(copy, 'dist'), { recursive: true });
  const tarball = run(copy, [...NPM, 'pack', '--silent']).trim();
  await assertInstallWorks(t, join(copy, tarball));
});

test(
  'installed from a git URL, the command runs demo and import',
  {
    skip:
      !(process.env.TEST_GIT_INSTALL && existsSync(inRoot('.git'))) &&
      'takes minutes, and needs TEST_GIT_INSTALL=1 in a git clone',
  },
  t =>
    assertInstallWorks(
      t,
      `git+${pathToFileURL(ROOT)}#${run(ROOT, ['git', 'rev-parse', 'HEAD']).trim()}`,
    ),
);
