import { Command, Option } from 'commander';
import type { ImportOptions } from '../import/importFile';
import { Refusal } from '../refusal';
import { dataOption, withContext, type DataOptions } from './dataFolder';

type Flags = DataOptions &
  Omit<ImportOptions, 'columns' | 'types'> & {
    column?: string[];
    json?: boolean;
  };

const IGNORE = 'ignore';

async function readColumns(given: string[] = []) {
  const { COLUMN_FIELDS } = await import('@congress/core/contract/imports');
  const { fieldNamed } = await import('../import/sheet/columns');
  const mapsSession = given.some(pair => /^session\s*=/i.test(pair));
  return Object.fromEntries(
    given.map(pair => {
      const [, name = '', header = ''] = /^([^=]*)=(.+)$/s.exec(pair) ?? [];
      const field = name === IGNORE ? null : fieldNamed(name, mapsSession);
      if (field === undefined) {
        throw new Refusal(
          'invalid',
          `--column ${pair} isn't FIELD=HEADER. FIELD is one of ${COLUMN_FIELDS.join(', ')}, or ${IGNORE}.`,
        );
      }
      return [header, field];
    }),
  );
}

async function readOptions({
  column,
  ...flags
}: Flags): Promise<ImportOptions> {
  const { day, email, requiredText } =
    await import('@congress/core/contract/fields');
  const { LIMITS } = await import('@congress/core/limits');
  function check(
    flag: string,
    value: string | undefined,
    rule: typeof day | typeof email,
    kind: string,
  ) {
    const result = rule.optional().safeParse(value);
    if (!result.success) {
      throw new Refusal('invalid', `${flag} "${value}" isn't ${kind}.`);
    }
    return result.data;
  }
  return {
    ...flags,
    columns: await readColumns(column),
    name: check(
      '--name',
      flags.name,
      requiredText(LIMITS.nameLength),
      `a name of 1 to ${LIMITS.nameLength} characters`,
    ),
    organizer: check(
      '--organizer',
      flags.organizer,
      email,
      'an e-mail address',
    ),
    startDate: check(
      '--start-date',
      flags.startDate,
      day,
      'a date such as 2027-04-06',
    ),
  };
}

export const importCommand = new Command('import')
  .description('create or update a congress from a programme file')
  .argument(
    '<file>',
    'CSV, XLSX, frab, pretalx or Pentabarf XML or JSON, or iCalendar',
  )
  .option('--congress <id>', 'update this congress; without it, one is created')
  .option('--name <text>', "the congress's name; without it, the file's")
  .option('--timezone <zone>', "the venue's time zone, such as Europe/Vienna")
  .option('--organizer <email>', "give this address an organizer's ticket")
  .option(
    '--start-date <date>',
    'the first day, as YYYY-MM-DD, for dates with no year',
  )
  .addOption(
    new Option('--date-order <order>', 'how to read 03/04').choices([
      'dmy',
      'mdy',
    ]),
  )
  .option(
    '--column <field=header>',
    'what a column holds, such as room=Saal; may be repeated',
    (pair: string, earlier: string[] = []) => [...earlier, pair],
  )
  .option('--dry-run', 'report what would change, and change nothing')
  .option('--force', 'go on even if much of the programme is cancelled')
  .option(
    '--prefer-file',
    "where the console and the file both changed a field, take the file's value",
  )
  .option('--json', 'print the report as JSON')
  .addOption(dataOption())
  .action(async (file: string, flags: Flags) => {
    const options = await readOptions(flags);
    const { importFile } = await import('../import/importFile');
    const { describeReport } = await import('../import/describeReport');
    const report = await withContext(
      flags,
      context => importFile(context, file, options),
      flags.congress ? 'refuse' : flags.dryRun ? 'pretend' : 'create',
    );
    console.log(
      flags.json
        ? JSON.stringify(report, null, 2)
        : describeReport(report, flags.congress !== undefined),
    );
  });
