import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../server/test/support/scratch';
import { inRoot } from '../lib/project.mjs';

const HERMESC_FOLDERS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const hermescFolder = HERMESC_FOLDERS[`${process.platform} ${process.arch}`];

for (const platform of ['android', 'ios']) {
  const bundle = join(scratchFolder(), 'index.js');

  test(`Metro bundles the app for ${platform}, with nothing meant for a browser`, () => {
    execFileSync(
      process.execPath,
      [
        inRoot('node_modules/react-native/cli.js'),
        ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
        ...['--dev', 'false', '--minify', 'false', '--max-workers', '1'],
        ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
      ],
      { cwd: inRoot('app'), stdio: 'pipe' },
    );
    const sources: string[] = JSON.parse(
      readFileSync(`${bundle}.map`, 'utf8'),
    ).sources;
    assert.ok(sources.some(path => path.endsWith('src/App.tsx')));
    assert.deepEqual(
      sources.filter(path =>
        /app\/src\/.*\.web\.|\/react-(dom|native-web)\/|\/server\/src\//.test(
          path,
        ),
      ),
      [],
    );
  });

  test(
    `hermesc compiles the ${platform} bundle`,
    { skip: !hermescFolder && 'hermesc has no build for this machine' },
    () => {
      const hermesc = inRoot(
        'node_modules/hermes-compiler/hermesc',
        hermescFolder,
        'hermesc',
      );
      execFileSync(hermesc, [
        '-w',
        '-O0',
        '-emit-binary',
        '-out',
        `${bundle}.hbc`,
        bundle,
      ]);
      assert.ok(statSync(`${bundle}.hbc`).size > 0);
    },
  );
}
