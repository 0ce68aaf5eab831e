import {
  SKIPPING_PROBLEMS,
  type ImportProblem,
} from '@congress/core/contract/imports';
import { nameKey } from '@congress/core/text/fold';
import { shorten } from './tidy';

export type ProblemCode = ImportProblem['code'];
export type Place = Pick<ImportProblem, 'where' | 'sheet' | 'row' | 'title'>;

/** Why a part of a file can't be used. */
export interface Fault {
  fault: ProblemCode;
  value?: string;
}

const MESSAGES: Record<ProblemCode, (value?: string) => string> = {
  no_title: () => 'It has no session title.',
  no_date: () => 'It has no date.',
  no_start: () => 'It has no start time.',
  no_end: () => 'It has no end time or duration.',
  bad_date: value => `"${value}" can't be read as a date.`,
  bad_time: value => `"${value}" can't be read as a time.`,
  unclear_hour: value =>
    `"${value}" could be at night or in the afternoon. Add am or pm, or write 24-hour times.`,
  end_before_start: value => `Its end, ${value}, is before its start.`,
  far_date: value =>
    `Its date, ${value}, is far from the rest of the programme.`,
  all_day: () => 'It is an all-day event, with no start time.',
  extra_cells: () =>
    'It has more cells than the header. A cell may be missing its quotes.',
  bad_talk_time: value =>
    `The talk's time, "${value}", is unreadable or outside its session, and wasn't used.`,
  bad_email: value => `"${value}" isn't an e-mail address, and wasn't used.`,
  shared_email: value =>
    `${value} is given for several people, and was used only for the first.`,
  uneven_list: value =>
    `"${value}" doesn't have one item for each person, and wasn't used.`,
  too_long: value => `The text "${value}" is too long, and was shortened.`,
  no_ends: minutes =>
    `The sheet has no end times. A new session lasts until the next one in its room, or else ${minutes} minutes; others keep their length.`,
  date_from_above: () =>
    'This row and others with an empty date took the date above them.',
  own_session: value =>
    `"${value}" names no session, so it became a session of its own.`,
  unread_repeats: value =>
    `Only the first occurrence was imported: the rule ${value} isn't a daily or weekly one with an end.`,
  unread_sheet: () =>
    "It has no columns for a title and a time, and wasn't read.",
};

const LONGEST_QUOTE = 100;
const LONGEST_NAME = 1000;
const quoted = (text?: string) => text && shorten(text, LONGEST_QUOTE);

export class Problems {
  readonly list: ImportProblem[] = [];
  private readonly skippedNames = new Set<string>();

  add({ title, ...place }: Place, { fault, value }: Fault) {
    const skipped = SKIPPING_PROBLEMS.some(code => code === fault);
    const message = MESSAGES[fault](quoted(value));
    const subject = title ? ` "${quoted(title)}"` : '';
    this.list.push({
      ...place,
      message: skipped ? `Skipped${subject}. ${message}` : message,
      code: fault,
      skipped,
      title: quoted(title) || undefined,
      value: quoted(value),
    });
  }

  /** Whatever one of `names` stands for is kept from being cancelled. */
  skip(place: Place, fault: Fault, names: (string | null | undefined)[]) {
    this.add(place, fault);
    for (const name of names) {
      if (name && name.length <= LONGEST_NAME) {
        this.skippedNames.add(nameKey(name));
      }
    }
  }

  wasSkipped(names: (string | null | undefined)[]) {
    return (
      this.skippedNames.size > 0 &&
      names.some(name => name && this.skippedNames.has(nameKey(name)))
    );
  }
}

/** Stands for an entry that has lost its title. */
export const slotName = (startsAt: number, room?: string | null) =>
  `${startsAt} ${room ?? ''}`;
