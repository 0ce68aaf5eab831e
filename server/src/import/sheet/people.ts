import { fold } from '@congress/core/text/fold';
import type { Fault } from '../problems';
import type { Person } from '../records';
import { oneLine } from '../tidy';

const PLACEHOLDER =
  /^(?:t\.? ?b\.? ?[acd]|n\.? ?n|n\/a|none|(?:speakers? )?(?:tb[acd]|to be (?:announced|confirmed|determined|decided))|a (?:confirmer|definir|venir)|(?:noch )?offen|(?:por|a) (?:confirmar|determinar|definir)|pendiente|)$/;

/** "TBA" and its like are nobody. */
export const isSomebody = (name: string) =>
  name.length > 30 ||
  !PLACEHOLDER.test(fold(name).replace(/^[\s([?–—-]+|[\s)\].?–—-]+$/g, ''));

const QUOTED_ITEM = /\s*"((?:[^"]|"")*)"\s*(?:;|$)/y;
const PLAIN_ITEM = /((?:\([^()]*\)|[^;])*)(?:;|$)/y;

interface Item {
  text: string;
  quoted?: boolean;
}

/** Items are separated by semicolons. One in double quotes is taken as it is. */
function splitList(list: string) {
  const items: Item[] = [];
  for (let at = 0; at <= list.length;) {
    QUOTED_ITEM.lastIndex = PLAIN_ITEM.lastIndex = at;
    const quoted = QUOTED_ITEM.exec(list);
    const [whole, text = ''] = quoted ?? PLAIN_ITEM.exec(list) ?? [''];
    items.push(
      quoted
        ? { text: text.replaceAll('""', '"'), quoted: true }
        : { text: text.trim() },
    );
    at += whole.length + (whole.endsWith(';') ? 0 : 1);
  }
  return items;
}

const quote = (text: string) => `"${text.replaceAll('"', '""')}"`;

export const writeList = (items: (string | null)[]) =>
  items.some(Boolean)
    ? items
        .map(item => (item && /[;"()\n]/.test(item) ? quote(item) : item))
        .join('; ')
    : '';

/** Quotes each name that would be read as anything but itself. */
export const writeNames = (names: string[]) =>
  names
    .map(name =>
      /[;,"()<&|/\n]/.test(name) || CONJUNCTION.test(name) || !isSomebody(name)
        ? quote(name)
        : name,
    )
    .join('; ');

const CONJUNCTION = / (?:and|&|und|et|y|\/) /;
const DEGREE =
  /^(?:(?:m\.?d|ph\.?d|m\.?p\.?h|m\.?sc?|b\.?sc|mba|mbbs|mbchb|pharm\.?d|dphil|rn|frcp\w*|fa[chs]\w\w?|fesc|jr|sr|ii|iii|et al|prof|dr)\.? ?)+$/i;
const INSTITUTION =
  /universi|hospital|hopital|institut|klinik|clinic|college|school|cent(?:er|re|ro)\b|zentrum|foundation|laborator|department|\b(?:inc|ltd|gmbh|chu)\b/;
/** One word, perhaps after particles such as "van der". */
const SURNAME =
  /^(?:(?:van|von|de[lnr]?|d[aiou]s?|la|le|te[nr]?|al|el) )*\S+$/i;

/** Tells "Ann Lee, Bo Chen" from "Lee, Ann", "Ann Lee, MD" and "Ann Lee, Oslo University". */
function splitAtCommas(text: string): Person[] {
  const pieces = (text.match(/(?:\([^()]*\)|[^,])+/g) ?? [])
    .map(piece => piece.trim().replace(/^(?:and|&) /, ''))
    .flatMap(piece => {
      const halves = piece.split(CONJUNCTION);
      const arePeople =
        !INSTITUTION.test(fold(piece)) &&
        halves.every(
          half =>
            half.includes(' ') && half.includes('(') === half.includes(')'),
        );
      return arePeople ? halves : [piece];
    })
    .filter(Boolean);
  const names = pieces.filter(piece => !DEGREE.test(piece));
  const surnameFirst =
    names.length % 2 === 0 &&
    names.every(
      (name, index) =>
        index % 2 === 1 || (isSomebody(name) && SURNAME.test(name)),
    );
  const people: Person[] = [];
  let count = 0;
  for (const piece of pieces) {
    const last = people.at(-1);
    const isDegree = DEGREE.test(piece);
    count += isDegree ? 0 : 1;
    if (last && !piece.includes('(') && INSTITUTION.test(fold(piece))) {
      last.affiliation = last.affiliation
        ? `${last.affiliation}, ${piece}`
        : piece;
    } else if (last?.affiliation && !piece.includes(' ') && !isDegree) {
      last.affiliation += `, ${piece}`;
    } else if (
      last &&
      (isDegree ||
        (surnameFirst && count % 2 === 0) ||
        isGivenName(piece, names.length))
    ) {
      last.name += `, ${piece}`;
    } else {
      people.push({ name: piece });
    }
  }
  return people;
}

const isGivenName = (piece: string, pieceCount: number) =>
  /^(?:\p{Lu}\.[ -]?)+$/u.test(piece) ||
  (pieceCount === 2 && !piece.includes(' ') && isSomebody(piece));

/** "Ann Lee (Oslo) <ann@example.org>". */
function withDetails(person: Person): Person {
  const [, before = person.name, email] =
    /^([^<]+)<([^<>]+)>$/.exec(person.name) ?? [];
  const [, name = before, affiliation] =
    /^([^(]+)\((.+)\)$/.exec(before.trim()) ?? [];
  return {
    ...person,
    name: name.trim(),
    ...(email && { email }),
    ...(affiliation && isSomebody(affiliation) && { affiliation }),
  };
}

/** Placeholders keep their position, as null, so that the lists beside the names still line up. */
function readNames(list: string): (Person | null)[] {
  const items = splitList(list).flatMap((item): Item[] =>
    item.quoted ? [item] : item.text.split(/[\n|]/).map(text => ({ text })),
  );
  return items.flatMap(({ text, quoted }) => {
    const name = oneLine(text);
    if (quoted) {
      return name ? { name } : null;
    }
    const people = splitAtCommas(name);
    // Between semicolons, a comma belongs to the name.
    const one = people.length === 0 || (items.length > 1 && people.length > 1);
    return (one ? [{ name }] : people)
      .map(withDetails)
      .map(person => (isSomebody(person.name) ? person : null));
  });
}

export interface PeopleCells {
  names: string;
  affiliation?: string;
  email?: string;
  bio?: string;
}

function detailsFor(cell: string, detail: string, count: number) {
  const items = splitList(
    detail === 'email' ? cell.replace(/\s*[,\n]\s*/g, ';') : cell,
  );
  if (count === 1 && items.length > 1 && detail !== 'email') {
    return [cell.replace(/[;\s]+$/, '')];
  }
  const lines = cell.split('\n');
  return items.length === 1 && count > 1 && lines.length === count
    ? lines
    : items.map(item => item.text);
}

export function readPeople(cells: PeopleCells, report: (fault: Fault) => void) {
  const people = readNames(cells.names);
  while (
    people.length > 1 &&
    people.at(-1) === null &&
    cells.names.endsWith(';')
  ) {
    people.pop();
  }
  for (const detail of ['affiliation', 'email', 'bio'] as const) {
    const cell = cells[detail];
    if (cell === undefined) {
      continue;
    }
    const values = cell ? detailsFor(cell, detail, people.length) : [];
    // A lone affiliation is the first author's, but a lone address could be anyone's.
    const fits =
      !values.slice(people.length).some(Boolean) &&
      (values.length === 0 ||
        values.length >= people.length ||
        (values.length === 1 && detail !== 'email'));
    if (!fits) {
      report({ fault: 'uneven_list', value: cell });
      continue;
    }
    people.forEach((person, index) => {
      const value = values[index] ?? '';
      if (person) {
        person[detail] =
          (detail === 'bio' ? value : oneLine(value)) || person[detail] || null;
      }
    });
  }
  return people.filter(person => person !== null);
}
