import { buildAgenda, type AgendaSources } from '../../src/agenda/agenda';
import { MINUTE, toIso } from '../../src/time/zone';
import { smallProgramme } from '../support/smallProgramme';

export const at = (clock: string) => Date.parse(`2027-04-06T${clock}Z`);
export const clock = (instant: number) => toIso(instant).slice(11, 16);

export const session = (
  title: string,
  from: string,
  to: string,
  more = {},
) => ({ title, start: `2027-04-06T${from}`, end: `2027-04-06T${to}`, ...more });

/** A talk from and to so many minutes into its session. */
export const timed = (title: string, from: number, to: number, more = {}) => ({
  title,
  startOffset: from * MINUTE,
  endOffset: to * MINUTE,
  ...more,
});

/** A programme with its agenda: these stars, or else every session. */
export function plan(
  seeds: Parameters<typeof smallProgramme>[0],
  starred = seeds.map(seed => seed.title),
  more: Partial<AgendaSources> = {},
) {
  const { programme } = smallProgramme(seeds);
  const starredIds = new Set(starred);
  return { programme, cards: buildAgenda({ programme, starredIds, ...more }) };
}
