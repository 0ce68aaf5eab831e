import { Command } from 'commander';
import { dataOption, withContext, type DataOptions } from './dataFolder';

export const backupCommand = new Command('backup')
  .description('save the database and uploads in one file, also while serving')
  .argument('<file>', 'a new file, such as congress.tar.gz')
  .addOption(dataOption())
  .action(async (file: string, options: DataOptions) => {
    const { backUp } = await import('../backup/backUp');
    const { uploads, missing } = await withContext(options, context =>
      backUp(context, file),
    );
    missing.forEach(path =>
      console.error(`The upload ${path} is gone, so it isn't in the backup.`),
    );
    console.log(`Saved the database and ${uploads} uploads in ${file}.`);
  });
