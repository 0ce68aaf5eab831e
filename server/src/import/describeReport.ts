import { DateTime } from 'luxon';
import type { ImportReport } from '@congress/core/contract/imports';

const MOST_LINES = 20;

const count = (number: number, noun: string) =>
  `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;

function section(heading: string, lines: string[], total = lines.length) {
  const shown = lines.slice(0, MOST_LINES);
  const more =
    total > shown.length
      ? [`… and ${total - shown.length} more (see --json)`]
      : [];
  return total === 0
    ? []
    : ['', heading, ...[...shown, ...more].map(line => `  ${line}`)];
}

/** The report as the command prints it. `isUpdate` is false for a new congress. */
export function describeReport(report: ImportReport, isUpdate: boolean) {
  const { changes, timezone } = report;
  const local = (instant: string) =>
    DateTime.fromISO(instant, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm');
  const slot = ({
    startsAt,
    endsAt,
    room,
  }: (typeof changes.moved)[number]['from']) =>
    `${local(startsAt)}–${local(endsAt).slice(-5)}${room ? `, ${room}` : ''}`;
  const listed = (session: (typeof changes.added)[number]) =>
    `${session.title} (${slot(session)})`;

  return [
    report.applied
      ? `Imported "${report.name}".`
      : `Dry run for "${report.name}". Nothing was changed.`,
    ...(report.congressId ? [`Congress id: ${report.congressId}`] : []),
    `${count(report.sessions, 'session')}, ${count(report.talks, 'talk')}, ${count(report.rooms, 'room')} and ${count(report.speakers, 'speaker')}.`,
    ...(report.firstStart && report.lastEnd
      ? [
          `From ${local(report.firstStart)} to ${local(report.lastEnd)}, ${timezone}.`,
        ]
      : []),
    ...(isUpdate
      ? [
          `Sessions: ${report.added} added, ${report.moved} moved, ${report.edited} edited, ${report.removed} cancelled.`,
          `Talks: ${report.talksAdded} added, ${report.talksEdited} edited, ${report.talksRemoved} cancelled.`,
          ...section('Added:', changes.added.map(listed), report.added),
          ...section(
            'Moved:',
            changes.moved.map(
              each => `${listed(each)}, was ${slot(each.from)}`,
            ),
            report.moved,
          ),
          ...section('Cancelled:', changes.removed.map(listed), report.removed),
        ]
      : []),
    ...section(
      'Types:',
      isUpdate && report.applied
        ? []
        : report.types.map(
            ({ label, type, sessions }) => `${label} → ${type} (${sessions})`,
          ),
    ),
    ...section(
      "Changed both in the console and in the file. The console's value stays, unless you add --prefer-file:",
      report.collisions.map(
        ({ title, field, inConsole, inFile }) =>
          `${title}, ${field}: "${inConsole}" in the console, "${inFile}" in the file`,
      ),
    ),
    ...section(
      'Unknown columns, not imported. Map one with --column FIELD=HEADER:',
      report.unknownColumns,
    ),
    ...section(
      'Problems:',
      report.problems.map(({ where, message }) => `${where}: ${message}`),
    ),
    ...(report.needsConfirmation && !report.applied
      ? [
          '',
          'This cancels a large part of the programme, so applying it needs --force.',
        ]
      : []),
  ].join('\n');
}
