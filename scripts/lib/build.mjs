import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {
  filesIn,
  inRoot,
  readJson,
  ROOT,
  setUpStep,
  tool,
} from './project.mjs';
import { whenChanged } from './stamp.mjs';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'scripts/lib/build.mjs',
  ...filesIn('core/src'),
];

/** Scripts that the server starts as processes of their own. */
const isWorker = path => /Worker\.ts$/.test(path);

async function bundleServer(sources) {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli/main.ts', ...sources.filter(isWorker)],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These read files of their own at run time, so the package depends on them instead.
    external: Object.keys(readJson('package.json').dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
    write: false,
  });
  // Another command may be loading these files now, so each is replaced in one step.
  mkdirSync(inRoot('dist'), { recursive: true });
  for (const { path, text } of outputFiles) {
    const isCommand = path === inRoot('dist/main.js');
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, isCommand ? `#!/usr/bin/env node\n${text}` : text, {
      mode: isCommand ? 0o755 : 0o644,
    });
    renameSync(draft, path);
  }
}

/** Bundles the command, the server and core into dist/. */
export function buildServer() {
  const sources = filesIn('server/src');
  return whenChanged('dist/.server', [...SHARED_SOURCES, ...sources], () =>
    bundleServer(sources),
  );
}

const NOT_WEB_SOURCES = ['android', 'ios', 'dist', 'node_modules', 'test'];

/** Builds the web app into app/dist, and copies it beside the bundled server. */
export async function buildWebApp() {
  const sources = readdirSync(inRoot('app'), { withFileTypes: true })
    .filter(({ name }) => !NOT_WEB_SOURCES.includes(name))
    .flatMap(entry =>
      entry.isDirectory() ? filesIn(`app/${entry.name}`) : `app/${entry.name}`,
    );
  if (!existsSync(inRoot('app/dist/index.html'))) {
    rmSync(inRoot('dist/.web'), { force: true });
  }
  await whenChanged('dist/.web', [...SHARED_SOURCES, ...sources], async () => {
    await setUpStep(
      'Building the web app',
      [...tool('vite'), 'build', '--logLevel', 'warn'],
      inRoot('app'),
    );
    rmSync(inRoot('dist/web'), { recursive: true, force: true });
    cpSync(inRoot('app/dist'), inRoot('dist/web'), { recursive: true });
  });
}
