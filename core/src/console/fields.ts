import { z } from 'zod';
import { email, id, requiredText, role, text } from '../contract/fields';
import { LIMITS } from '../limits';
import { PIN_KINDS, SESSION_TYPES } from '../programme/model';
import { addDays } from '../time/zone';

// The console's forms and its routes share these. An empty string stands for "none".

const LINE_LENGTH = 1000;
const MOST_DAYS = 366;
export const MOST_TICKETS = 10_000;

export const name = requiredText(LIMITS.nameLength);
const label = text(LIMITS.nameLength);
const people = z.array(id).max(500, 'tooLong');
const orEmpty = (field: z.ZodType<string, string>, error: string) =>
  z.union([z.string().trim().length(0, error), field], error);

/** `2027-4-6` and `6.4.2027` become `2027-04-06`. */
export const date = z
  .string()
  .trim()
  .overwrite(typed =>
    typed
      .replace(/^(\d\d?)\.(\d\d?)\.(\d{4})$/, '$3-$2-$1')
      .replace(/-(?=\d\b)/g, '-0'),
  )
  .pipe(z.iso.date('isoDate').regex(/^20/, 'isoDate'));
/** On the congress zone's clocks. `9:30`, `09.30`, `9h30` and `0930` become `09:30`. */
const clock = z
  .string()
  .trim()
  .overwrite(typed =>
    typed.replace(
      /^(\d\d?)[:.h]?(\d\d)$/,
      (_all, hour: string, minute: string) =>
        `${hour.padStart(2, '0')}:${minute}`,
    ),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'clockTime');

/** A form's values as they were read. If one has changed on the server since, the save is refused. */
const was = z.record(z.string(), z.unknown()).optional();
export type Was = z.output<typeof was>;

export const congressFields = z
  .object({
    name,
    startDate: date,
    endDate: date,
    timezone: z.string().trim().min(1, 'required').max(100, 'tooLong'),
    was,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'endBeforeStart',
  })
  .refine(
    ({ startDate, endDate }) => endDate <= addDays(startDate, MOST_DAYS),
    {
      path: ['endDate'],
      error: 'overAYear',
      when: ({ issues }) => issues.length === 0,
    },
  );
export type CongressForm = z.output<typeof congressFields>;

const entry = {
  /** Left out for a new one. */
  id: id.optional(),
  /** As it was read. A later one on the server refuses the save. */
  revision: z.number().int().optional(),
  title: requiredText(LINE_LENGTH),
  speakerIds: people,
  abstract: text(LIMITS.abstractLength),
};

export const sessionFields = z
  .object({
    ...entry,
    code: label,
    type: z.enum(SESSION_TYPES),
    typeLabel: label,
    track: text(LINE_LENGTH),
    roomId: orEmpty(id, 'required'),
    date,
    start: clock,
    end: clock,
    /** Only for a session that ends on a later date. */
    endDate: orEmpty(date, 'isoDate'),
    chairIds: people,
  })
  .refine(
    session =>
      `${session.date} ${session.start}` <=
      `${session.endDate || session.date} ${session.end}`,
    { path: ['end'], error: 'endBeforeStart' },
  );
export type SessionFields = z.output<typeof sessionFields>;

export const talkFields = z
  .object({
    ...entry,
    sessionId: id,
    /** Its session's start when it was read. The talk's times are stale once that has moved. */
    sessionStart: z.number().optional(),
    number: label,
    board: label,
    start: orEmpty(clock, 'clockTime'),
    end: orEmpty(clock, 'clockTime'),
  })
  .refine(talk => talk.start !== '' || talk.end === '', {
    path: ['start'],
    error: 'required',
  });
export type TalkFields = z.output<typeof talkFields>;

export const roomFields = z.object({ id: id.optional(), name, was });
export type RoomFields = z.output<typeof roomFields>;

export const levelFields = z.object({ name, was });
export type LevelFields = z.output<typeof levelFields>;

/** The address of the account that a speaker is linked to. */
export const accountLink = orEmpty(email, 'email');

export const speakerFields = z.object({
  id: id.optional(),
  name,
  affiliation: text(LINE_LENGTH),
  bio: text(LIMITS.bioLength),
  email: accountLink,
  was,
});
export type SpeakerFields = z.output<typeof speakerFields>;

const share = z.number().min(0).max(1);

export const pinFields = z
  .object({
    id: id.optional(),
    levelId: id,
    label: name,
    kind: z.enum(PIN_KINDS),
    roomId: orEmpty(id, 'required'),
    x: share,
    y: share,
    was,
  })
  .refine(pin => pin.kind !== 'room' || pin.roomId !== '', {
    path: ['roomId'],
    error: 'required',
  });
export type PinFields = z.output<typeof pinFields>;

export const ticketOrder = z.object({
  emails: z.array(email).min(1, 'required').max(MOST_TICKETS, 'tooLong'),
  /** Left out, a new ticket is an attendee's and a holder keeps their role. */
  role: role.optional(),
  type: label.optional(),
});

/** The addresses in a pasted list, which may have names beside them, and the lines or words at fault. */
export function readAddressList(list: string) {
  const emails = new Set<string>();
  const wrong: string[] = [];
  for (const line of list.split(/[\r\n]+/).filter(each => each.trim())) {
    const words = line.split(/[\s,;<>"()]+/).filter(word => word.includes('@'));
    for (const word of words.length > 0 ? words : [line.trim()]) {
      const address = email.safeParse(word).data;
      if (address) {
        emails.add(address);
      } else {
        wrong.push(word);
      }
    }
  }
  return { emails: [...emails], wrong };
}
