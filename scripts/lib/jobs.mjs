// A job is a command, and a way to read the outcomes of its tests: `{ name, status, reason }`.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesIn, inRoot, ROOT, tool } from './project.mjs';

const AT_ONCE =
  Number(process.env.TEST_JOBS) || Math.min(4, availableParallelism());
/** Ends a job that hangs. */
const PATIENCE_MS = 25 * 60_000;
/** Compilers and linters otherwise spend much of their time collecting garbage. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const reports = mkdtempSync(join(tmpdir(), 'congress-reports-'));
process.on('exit', () => rmSync(reports, { recursive: true, force: true }));

function report(read) {
  const file = join(reports, randomUUID());
  return {
    file,
    outcomes: () => (existsSync(file) ? read(readFileSync(file, 'utf8')) : []),
  };
}

export const testFilesIn = folder =>
  filesIn(folder).filter(path => path.endsWith('.test.ts'));

/** A command that counts as one test. */
export const checkJob = (name, command) => ({
  name,
  command,
  outcomes: isClean => (isClean ? [{ name, status: 'passed' }] : []),
});

export function nodeTestJob(path, { name = path, env, flags = [] } = {}) {
  const { file, outcomes } = report(text =>
    text
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
  );
  const command = [
    ...[process.execPath, '--import', 'tsx', '--test', ...flags],
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    `--test-reporter=${import.meta.resolve('./outcomeReporter.mjs')}`,
    `--test-reporter-destination=${file}`,
    path,
  ];
  return { name, command, env, outcomes };
}

export function jestJob(name) {
  const { file, outcomes } = report(text =>
    JSON.parse(text)
      .testResults.flatMap(suite => suite.assertionResults)
      .map(({ fullName, status }) => ({
        name: fullName,
        status: ['passed', 'failed'].includes(status) ? status : 'skipped',
      })),
  );
  const command = [
    ...tool('jest'),
    '--runInBand',
    '--json',
    '--outputFile',
    file,
  ];
  return { name, command, cwd: inRoot('app'), outcomes };
}

export const having = (status, outcomes) =>
  outcomes.filter(outcome => outcome.status === status);

async function runJob({ name, command, cwd = ROOT, env, outcomes }) {
  const start = Date.now();
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { ...process.env, NODE_OPTIONS, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: PATIENCE_MS,
  });
  const output = [];
  child.stdout.on('data', chunk => output.push(chunk));
  child.stderr.on('data', chunk => output.push(chunk));
  const [code, signal] = await once(child, 'close');

  const results = outcomes(code === 0);
  if (
    (code !== 0 || results.length === 0) &&
    having('failed', results).length === 0
  ) {
    const reason = code === 0 ? 'ran no test' : `ended with ${code ?? signal}`;
    results.push({ status: 'failed', reason });
  }
  const hasFailed = having('failed', results).length > 0;
  const seconds = Math.round((Date.now() - start) / 1000);
  console.log(`${hasFailed ? 'FAIL' : 'ok  '} ${name} (${seconds} s)`);
  if (hasFailed) {
    console.log(Buffer.concat(output).toString());
  }
  return results.map(result => ({ ...result, job: name }));
}

/** Runs the jobs in order, one for each core, and shows the output of those that fail. */
export async function runJobs(jobs) {
  const waiting = [...jobs];
  const outcomes = [];
  async function work() {
    while (waiting.length > 0) {
      outcomes.push(...(await runJob(waiting.shift())));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return outcomes;
}

/** Names what was skipped or failed, prints the totals and sets the exit code. */
export function conclude(outcomes) {
  const [passed, failed, skipped] = ['passed', 'failed', 'skipped'].map(
    status => having(status, outcomes),
  );
  console.log();
  for (const { status, job, name, reason } of [...skipped, ...failed]) {
    console.log(`${status}: ${[job, name, reason].filter(Boolean).join(': ')}`);
  }
  console.log(
    `${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`,
  );
  process.exitCode = failed.length > 0 || passed.length === 0 ? 1 : 0;
}
