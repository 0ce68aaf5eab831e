import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { Refusal } from '../refusal';
import { dataOption, withContext, type DataOptions } from './dataFolder';

export const restoreCommand = new Command('restore')
  .description('fill an empty database from a backup, before serving it')
  .argument('<file>', 'a file that "backup" wrote')
  .addOption(dataOption())
  .action(async (file: string, options: DataOptions) => {
    if (!existsSync(file)) {
      throw new Refusal('not_found', `There is no file ${file}.`);
    }
    const { restore } = await import('../backup/restore');
    await withContext(options, context => restore(context, file), 'create');
    console.log(`Restored ${file}.`);
  });
