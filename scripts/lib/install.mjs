import { chmodSync, cpSync, existsSync } from 'node:fs';
import {
  filesIn,
  inRoot,
  NPM,
  readJson,
  ROOT,
  setUpStep,
  tool,
} from './project.mjs';
import { whenChanged } from './stamp.mjs';

const INSTALLED = 'node_modules/.package-lock.json';
const SQLITE_ADDON =
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

// During a global install from git, npm's settings would otherwise send these commands to the global folder.
const HERE = ['--global=false', '--prefix', ROOT, '--loglevel=error'];

function matchesLockFile() {
  if (!existsSync(inRoot(INSTALLED))) {
    return false;
  }
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' ||
      optional ||
      devOptional ||
      (path in installed && installed[path].version === version),
  );
}

/** The Android project's binaries come from packages, so that none is kept in the repository. */
function completeAndroidProject() {
  const copy = (from, to) =>
    cpSync(inRoot('node_modules', from), inRoot('app/android', to), {
      recursive: true,
    });
  for (const path of ['gradlew', 'gradlew.bat', 'gradle/wrapper']) {
    copy(`@react-native/gradle-plugin/${path}`, path);
  }
  chmodSync(inRoot('app/android/gradlew'), 0o755);
  // Android finds a font by its file's name and iOS by its PostScript name, so the file takes that name.
  for (const [weight, face] of [
    [400, 'Regular'],
    [500, 'Medium'],
    [700, 'Bold'],
  ]) {
    copy(
      `@expo-google-fonts/roboto/${weight}${face}/Roboto_${weight}${face}.ttf`,
      `app/src/main/assets/fonts/Roboto-${face}.ttf`,
    );
  }
}

/** Installs what the lock file lists, unless that is there already, and applies our patches. */
export async function installPackages() {
  if (!matchesLockFile()) {
    // Without --ignore-scripts, this would run `prepare`, which calls this function.
    await setUpStep('Installing packages (once, a few minutes)', [
      ...NPM,
      ...['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'],
      ...HERE,
    ]);
  }
  await whenChanged('node_modules/.patched', filesIn('patches'), () =>
    setUpStep('Patching native libraries', [
      ...tool('patch-package'),
      '--error-on-fail',
    ]),
  );
  await whenChanged(
    'app/android/gradle/wrapper/.copied',
    ['package-lock.json'],
    completeAndroidProject,
  );
}

/** Downloads SQLite's addon, or else compiles it. */
export async function installSqlite() {
  if (!existsSync(inRoot(SQLITE_ADDON))) {
    await setUpStep('Setting up SQLite (once, up to two minutes)', [
      ...NPM,
      ...['rebuild', 'better-sqlite3', '--ignore-scripts=false'],
      ...HERE,
    ]);
  }
}
