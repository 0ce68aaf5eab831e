import { nameKey } from '@congress/core/text/fold';
import type { SessionRecord } from '../records';
import { baselineOf, merge, type Merging } from './merge';
import { idFor, type RoomRow } from './stored';

const roomKey = (name: string) => nameKey(name).replaceAll(' ', '');

/** The file's rooms by id. A room renamed in the console still answers to the file's name for it. */
export function planRooms(
  congressId: string,
  sessions: SessionRecord[],
  stored: RoomRow[],
  merging: Merging,
) {
  const known = new Map([
    ...stored.map(
      room => [roomKey(baselineOf(room)?.name ?? room.name), room] as const,
    ),
    ...stored.map(room => [roomKey(room.name), room] as const),
  ]);
  const taken = new Set(stored.map(room => room.id));
  const rows = new Map<string, RoomRow>();
  const idOfName = new Map<string, string>();
  for (const name of new Set(sessions.flatMap(session => session.room ?? []))) {
    const key = roomKey(name);
    const room = known.get(key) ?? {
      id: idFor(congressId, `room ${key}`, taken),
      congressId,
      name,
      imported: null,
    };
    known.set(key, room);
    idOfName.set(name, room.id);
    if (!rows.has(room.id)) {
      rows.set(room.id, merge(room, { name }, [['name', 'name']], merging));
    }
  }
  return {
    rows,
    idOf: (name: string | null | undefined) => name && idOfName.get(name),
  };
}
