import { parse as parsePath } from 'node:path';
import type {
  ImportChoices,
  ImportReport,
  ImportStage,
} from '@congress/core/contract/imports';
import { LIMITS } from '@congress/core/limits';
import { publishProgramme } from '../bundle/publish';
import {
  insertCongress,
  lockCongress,
  type CongressFields,
} from '../congresses/congresses';
import type { Context } from '../context';
import type { Db } from '../database/connection';
import { Refusal } from '../refusal';
import { issueTickets } from '../tickets/tickets';
import { isZone } from './clock';
import { datesAfter, zoneAround } from './congressDates';
import { readHabits, saveHabits, withChoices, type Habits } from './habits';
import { planImport } from './plan/planImport';
import { typeChoices } from './plan/sessionType';
import { NO_ROWS, readRows } from './plan/stored';
import { summarise } from './plan/summarise';
import { Problems } from './problems';
import { readProgramme } from './readProgramme';
import type { Reading } from './records';
import { savePlan } from './savePlan';
import { isUnknown, sameHeader } from './sheet/columns';
import { columnRefusal } from './sheet/readSheets';
import { shorten } from './tidy';

export interface ImportOptions extends ImportChoices {
  /** The id of the congress to update. Without it, one is created. */
  congress?: string;
  name?: string;
  timezone?: string;
  /** Gets an organizer's ticket. In the form that the contract's `email` field gives. */
  organizer?: string;
  onStage?(stage: ImportStage): void;
}

export async function findCongress(db: Db, id: string) {
  const congress = await db
    .selectFrom('congresses')
    .select(['id', 'name', 'startDate', 'endDate', 'timezone'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!congress) {
    throw new Refusal('not_found', `There is no congress with the id ${id}.`);
  }
  return congress;
}

function readingFor(
  options: ImportOptions,
  habits: Habits,
  congress?: CongressFields,
): Reading {
  const { timezone, dateOrder, startDate } = options;
  if (timezone !== undefined && !isZone(timezone)) {
    throw new Refusal(
      'invalid',
      `"${timezone}" isn't a time zone. Give a name such as Europe/Vienna.`,
    );
  }
  return {
    problems: new Problems(),
    columns: habits.columns ?? {},
    dateOrder,
    usualDateOrder: habits.dateOrder,
    startDate: startDate ?? congress?.startDate,
    onlyDate:
      startDate ??
      (congress?.startDate === congress?.endDate
        ? congress?.startDate
        : undefined),
    zoneFor(named) {
      const zone =
        timezone ?? (named && isZone(named) ? named : congress?.timezone);
      if (!zone) {
        throw new Refusal(
          'import_no_zone',
          "The file doesn't name its time zone. Give the venue's with --timezone, such as --timezone Europe/Vienna.",
        );
      }
      return zone;
    },
  };
}

const needsForce = ({ removed, talksRemoved, emptiedDays }: ImportReport) =>
  new Refusal(
    'import_needs_force',
    `This would cancel ${removed} session(s) and ${talksRemoved} talk(s)${
      emptiedDays.length > 0
        ? `, including all of ${emptiedDays.join(', ')}`
        : ''
    }, so nothing was changed. Check that the file is complete: --dry-run lists the sessions, and --force cancels them.`,
    { sessions: removed, talks: talksRemoved },
  );

/** Reads a programme file and applies it in one transaction, or with `dryRun` only reports what it would do. */
export async function importFile(
  context: Context,
  path: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { onStage, organizer } = options;
  const known =
    options.congress === undefined
      ? undefined
      : await findCongress(context.db, options.congress);
  const habits = withChoices(
    known ? await readHabits(context.db, known.id) : {},
    options,
  );
  const reading = readingFor(options, habits, known);

  onStage?.('reading');
  const file = await readProgramme(path, reading);
  const columns = file.columns ?? [];
  for (const [name, field] of Object.entries(options.columns ?? {})) {
    if (
      file.columns &&
      field &&
      !columns.some(({ header }) => sameHeader(header, name))
    ) {
      throw columnRefusal(`The file has no column "${name}".`, field, columns);
    }
  }
  const name =
    options.name ??
    known?.name ??
    shorten(file.name || parsePath(path).name, LIMITS.nameLength);
  const timezone = options.timezone ?? known?.timezone ?? file.timezone;
  const zone = zoneAround(timezone, file.sessions);
  const types = typeChoices(habits.types);

  async function compare(db: Db, congressId: string) {
    onStage?.('comparing');
    const pins = await db
      .selectFrom('pins')
      .select('roomId')
      .where('congressId', '=', congressId)
      .execute();
    const plan = planImport(file.sessions, {
      congressId,
      zone,
      stored: known ? await readRows(db, congressId) : NO_ROWS,
      pinnedRoomIds: new Set(pins.map(pin => pin.roomId)),
      types,
      preferFile: options.preferFile ?? false,
      problems: reading.problems,
    });
    const report: ImportReport = {
      congressId: congressId || null,
      name,
      timezone,
      applied: !options.dryRun,
      ...summarise(plan, zone, types),
      problems: reading.problems.list.sort(
        (a, b) => (a.row ?? 0) - (b.row ?? 0),
      ),
      columns,
      unknownColumns: columns
        .filter(column => isUnknown(column, reading.columns))
        .map(column => column.header),
    };
    return { plan, report };
  }

  if (options.dryRun) {
    return (await compare(context.db, known?.id ?? '')).report;
  }
  return context.write(async transaction => {
    const { db } = transaction;
    const present = known && (await lockCongress(transaction, known.id));
    const congressId =
      known?.id ??
      (await insertCongress(transaction, {
        name,
        timezone,
        startDate: '',
        endDate: '',
      }));
    const { plan, report } = await compare(db, congressId);
    if (report.needsConfirmation && !options.force) {
      throw needsForce(report);
    }
    onStage?.('saving');
    const touched = await savePlan(db, plan);
    await saveHabits(db, congressId, habits);
    await db
      .updateTable('congresses')
      .set({
        name: options.name,
        timezone: options.timezone,
        ...datesAfter(plan, zone, present),
      })
      .where('id', '=', congressId)
      .execute();
    if (organizer) {
      await issueTickets(transaction, {
        congressId,
        emails: [organizer],
        role: 'organizer',
      });
    }
    onStage?.('publishing');
    await publishProgramme(transaction, congressId, touched);
    return report;
  });
}
