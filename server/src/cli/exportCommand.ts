import { Command, Option } from 'commander';
import { dataOption, withContext, type DataOptions } from './dataFolder';

export const exportCommand = new Command('export')
  .description("print a congress's programme")
  .requiredOption('--congress <id>', 'the id that "import" printed')
  .addOption(
    new Option('--format <format>', 'a CSV can be edited and imported again')
      .choices(['csv', 'json'])
      .default('csv'),
  )
  .addOption(dataOption())
  .action(
    async (
      options: DataOptions & { congress: string; format: 'csv' | 'json' },
    ) => {
      const { asJson, readForExport } =
        await import('../export/exportProgramme');
      const { asCsv } = await import('../export/asCsv');
      const { readHabits } = await import('../import/habits');
      const text = await withContext(options, async ({ db }) => {
        const programme = await readForExport(db, options.congress);
        return options.format === 'csv'
          ? asCsv(programme, await readHabits(db, options.congress))
          : `${JSON.stringify(asJson(programme), null, 2)}\n`;
      });
      process.stdout.write(text);
    },
  );
