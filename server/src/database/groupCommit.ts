import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Connection, Db } from './connection';

const MOST_A_COMMIT = 100;

const SAVE = CompiledQuery.raw('savepoint member');
const UNDO = CompiledQuery.raw('rollback to member');
const KEEP = CompiledQuery.raw('release member');

interface Write {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs a write so that its failure undoes it alone, and answers how to tell its caller. */
async function attempt(db: Db, { work, resolve, reject }: Write) {
  await db.executeQuery(SAVE);
  let answer;
  try {
    const result = await work(db);
    answer = () => resolve(result);
  } catch (error) {
    // Some faults, such as a full disk, have ended the whole transaction.
    await db.executeQuery(UNDO).catch(() => Promise.reject(error));
    answer = () => reject(error);
  }
  await db.executeQuery(KEEP);
  return answer;
}

async function runAll(db: Db, group: Write[]) {
  const [first] = group;
  // A savepoint would copy every page that a large import changes.
  if (first && group.length === 1) {
    const result = await first.work(db);
    return [() => first.resolve(result)];
  }
  const answers = [];
  for (const write of group) {
    answers.push(await attempt(db, write));
  }
  return answers;
}

/**
 * SQLite waits for the disk on the event loop, so writes that arrive together share one commit.
 * They still run one after another, and none is answered before that commit.
 */
export function groupCommits(writer: Db): Connection['transact'] {
  const waiting: Write[] = [];
  let isRunning = false;

  async function commitAll() {
    isRunning = true;
    while (waiting.length > 0) {
      await letOthersRun();
      const group = waiting.splice(0, MOST_A_COMMIT);
      await writer
        .transaction()
        .execute(db => runAll(db, group))
        .then(
          answers => answers.forEach(answer => answer()),
          (error: unknown) => group.forEach(write => write.reject(error)),
        );
    }
    isRunning = false;
  }

  return work =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!isRunning) {
        void commitAll();
      }
    });
}
