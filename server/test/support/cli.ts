import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { REPOSITORY } from './programmes';

const FROM_SOURCE = [
  process.execPath,
  '--import',
  import.meta.resolve('tsx'),
  fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url)),
];

/** The command as it ships. It starts several times as fast as the source. */
export async function bundledCommand() {
  const { buildServer } = await import('../../../scripts/lib/build.mjs');
  await buildServer();
  return [process.execPath, join(REPOSITORY, 'dist/main.js')];
}

export interface CliOptions {
  env?: Record<string, string | undefined>;
  cwd?: string;
  /** The program and its first arguments, such as an installed package's command. */
  command?: string[];
}

/** Starts the command. The developer's own database and mail settings never reach it. */
export function spawnCli(
  args: string[],
  { env, cwd, command = FROM_SOURCE }: CliOptions = {},
) {
  const child = spawn(command[0]!, [...command.slice(1), ...args], {
    cwd,
    env: { ...process.env, DATABASE_URL: '', SMTP_URL: '', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const finished = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return { code: code as number | null, ...output };
  });

  return {
    child,
    output,
    finished,
    /** Waits until the command has printed this, and fails if it ends first. */
    async printed(pattern: RegExp) {
      const ended = finished.then(() => 'ended');
      while (!pattern.test(output.stdout)) {
        const event = await Promise.race([once(child.stdout, 'data'), ended]);
        if (event === 'ended' && !pattern.test(output.stdout)) {
          throw new Error(
            `The command ended before it printed ${pattern}:\n${output.stdout}${output.stderr}`,
          );
        }
      }
      return output.stdout.match(pattern)!;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}

/** Runs the command to its end: `{ code, stdout, stderr }`. */
export const runCli = (args: string[], options?: CliOptions) =>
  spawnCli(args, options).finished;

/** Starts `serve` or `demo` on a free port, unless `args` name one, and waits for its address. */
export async function startCli(args: string[], options?: CliOptions) {
  const [name, ...rest] = args;
  const running = spawnCli([name!, '--port', '0', ...rest], options);
  const [url] = await running.printed(/http:\/\/[^\s/"]+(?=[\s/"])/);
  return { ...running, url };
}
