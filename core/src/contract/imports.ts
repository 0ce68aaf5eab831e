import { z } from 'zod';
import { SESSION_TYPES } from '../programme/model';
import { congressParams, day, id, instant, text } from './fields';
import type { Refusals, Routes } from './route';

/** What a spreadsheet's column can hold. */
export const COLUMN_FIELDS = [
  'session',
  'code',
  'date',
  'start',
  'end',
  'endDate',
  'duration',
  'room',
  'type',
  'track',
  'sessionAbstract',
  'chairs',
  'chairAffiliations',
  'chairEmails',
  'chairBios',
  'sessionSpeakers',
  'talk',
  'number',
  'board',
  'talkStart',
  'talkEnd',
  'talkDuration',
  'abstract',
  'description',
  'speakers',
  'firstName',
  'lastName',
  'affiliations',
  'emails',
  'bios',
  'status',
  'appType',
  'id',
  'talkId',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** With these the row, or the event, is left out. */
export const SKIPPING_PROBLEMS = [
  'no_title',
  'no_date',
  'no_start',
  'no_end',
  'bad_date',
  'bad_time',
  'unclear_hour',
  'end_before_start',
  'far_date',
  'all_day',
  'extra_cells',
] as const;

/** With these the rest of it is imported. */
const LESSER_PROBLEMS = [
  'bad_talk_time',
  'bad_email',
  'shared_email',
  'uneven_list',
  'too_long',
  'no_ends',
  'date_from_above',
  'own_session',
  'unread_repeats',
  'unread_sheet',
] as const;

const problem = z.object({
  /** In English, such as `row 12` or `event 8376`. */
  where: z.string(),
  message: z.string(),
  code: z.enum([...SKIPPING_PROBLEMS, ...LESSER_PROBLEMS]),
  skipped: z.boolean(),
  sheet: z.string().optional(),
  row: z.number().optional(),
  title: z.string().optional(),
  /** The text at fault. */
  value: z.string().optional(),
});
export type ImportProblem = z.infer<typeof problem>;

const slot = z.object({
  startsAt: instant,
  endsAt: instant,
  room: z.string().nullable(),
});
const listedSession = slot.extend({ title: z.string() });

/** A field that both the console and the file have changed since the last import. */
const collision = z.object({
  title: z.string(),
  field: z.enum([
    'title',
    'name',
    'code',
    'type',
    'typeLabel',
    'track',
    'room',
    'time',
    'chairs',
    'speakers',
    'abstract',
    'session',
    'number',
    'board',
    'affiliation',
    'email',
    'bio',
  ]),
  inConsole: z.string(),
  inFile: z.string(),
});
export type ImportCollision = z.infer<typeof collision>;

const columns = z.array(
  z.object({ header: z.string(), field: z.enum(COLUMN_FIELDS).nullable() }),
);
export type ImportColumns = z.infer<typeof columns>;

/** Totals describe the programme after the import. `added`, `removed`, `moved` and `edited` count sessions. */
export const importReport = z.object({
  /** Null after a dry run for a new congress. */
  congressId: id.nullable(),
  name: z.string(),
  timezone: z.string(),
  applied: z.boolean(),
  sessions: z.number(),
  talks: z.number(),
  rooms: z.number(),
  speakers: z.number(),
  firstStart: instant.nullable(),
  lastEnd: instant.nullable(),
  added: z.number(),
  removed: z.number(),
  moved: z.number(),
  edited: z.number(),
  talksAdded: z.number(),
  talksRemoved: z.number(),
  talksEdited: z.number(),
  speakersEdited: z.number(),
  /** The first 200 of each kind. */
  changes: z.object({
    added: z.array(listedSession),
    removed: z.array(listedSession),
    moved: z.array(listedSession.extend({ from: slot })),
  }),
  /** Days that would be left with no session. */
  emptiedDays: z.array(day),
  /** Applying it takes `force`. */
  needsConfirmation: z.boolean(),
  problems: z.array(problem),
  collisions: z.array(collision),
  /** A spreadsheet's headers and how each was read. */
  columns,
  unknownColumns: z.array(z.string()),
  types: z.array(
    z.object({
      label: z.string(),
      type: z.enum(SESSION_TYPES),
      sessions: z.number(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

/** `columns`, `types` and `dateOrder` are remembered for the congress's later imports. */
export const importChoices = z.object({
  /** By header. Null leaves the column out. */
  columns: z.record(text(1000), z.enum(COLUMN_FIELDS).nullable()).optional(),
  /** By the organizer's label. */
  types: z.record(text(1000), z.enum(SESSION_TYPES)).optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  startDate: day.optional(),
  /** In a collision, take the file's value. */
  preferFile: z.boolean().optional(),
  force: z.boolean().optional(),
  dryRun: z.boolean().optional(),
});
export type ImportChoices = z.infer<typeof importChoices>;

export const IMPORT_STAGES = [
  'waiting',
  'reading',
  'comparing',
  'saving',
  'publishing',
] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

export const importState = z.discriminatedUnion('status', [
  z.object({ status: z.literal('uploaded') }),
  z.object({ status: z.literal('running'), stage: z.enum(IMPORT_STAGES) }),
  z.object({ status: z.literal('done'), report: importReport }),
  z.object({
    status: z.literal('refused'),
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
    /** For the column chooser, where the file is a spreadsheet whose columns are at fault. */
    columns: columns.optional(),
  }),
]);
export type ImportState = z.infer<typeof importState>;

const importParams = congressParams.extend({ importId: id });

export const importRoutes = {
  uploadImport: {
    method: 'POST',
    path: '/congresses/:congressId/imports',
    access: 'organizer',
    summary: 'Keeps a programme file for a day, to preview and to apply.',
    params: congressParams,
    upload: true,
    response: z.object({ importId: id }),
  },
  runImport: {
    method: 'POST',
    path: '/congresses/:congressId/imports/:importId/runs',
    access: 'organizer',
    summary:
      'Starts to apply an uploaded file or, with `dryRun`, to preview it.',
    params: importParams,
    body: importChoices,
  },
  getImport: {
    method: 'GET',
    path: '/congresses/:congressId/imports/:importId',
    access: 'organizer',
    summary: "The progress or the outcome of the file's latest run.",
    params: importParams,
    response: importState,
  },
} as const satisfies Routes;

export const importRefusals = {
  import_empty: 422,
  import_format: 415,
  import_damaged: 422,
  import_entities: 422,
  import_too_many_rows: 413,
  import_row_too_large: 413,
  import_unpacks_too_large: 413,
  import_too_heavy: 413,
  import_columns: 422,
  import_no_zone: 422,
  import_start_date: 422,
  import_date_order: 422,
  import_nothing_scheduled: 422,
  import_needs_force: 409,
  import_running: 409,
  import_interrupted: 409,
} as const satisfies Refusals;
