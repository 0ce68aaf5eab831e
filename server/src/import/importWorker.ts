// A process of its own for one console import. The server stays free to answer, whatever the file does here.
import type {
  ImportColumns,
  ImportState,
} from '@congress/core/contract/imports';
import { openContext } from '../context';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { importFile, type ImportOptions } from './importFile';

export interface ImportOrder {
  settings: Settings;
  /** How far the server's clock is from the system's. */
  clockSkew: number;
  path: string;
  options: ImportOptions;
}

const tell = (state: ImportState) =>
  new Promise(resolve => process.send?.(state, resolve));

async function run({
  settings,
  clockSkew,
  path,
  options,
}: ImportOrder): Promise<ImportState> {
  const context = await openContext(settings, {
    now: () => Date.now() + clockSkew,
  });
  try {
    const report = await importFile(context, path, {
      ...options,
      onStage: stage => void tell({ status: 'running', stage }),
    });
    return { status: 'done', report };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const { columns, ...details } = error.details ?? {};
    return {
      status: 'refused',
      code: error.code,
      message: error.message,
      details,
      columns: columns as ImportColumns | undefined,
    };
  } finally {
    await context.close();
  }
}

process.once('disconnect', () => process.exit());
process.once('message', async order => {
  await tell(await run(order as ImportOrder));
  process.disconnect();
});
