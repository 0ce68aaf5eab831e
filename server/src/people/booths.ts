import type { Transaction } from '../context';
import { found, Refusal } from '../refusal';

export async function setBooth(
  { db }: Transaction,
  congressId: string,
  userId: string,
  pinId: string | null,
) {
  if (pinId) {
    found(
      await db
        .selectFrom('pins')
        .select('id')
        .where(where => where.and({ id: pinId, congressId, kind: 'booth' }))
        .executeTakeFirst(),
      'booth',
    );
  }
  const ticket = await db
    .updateTable('tickets')
    .set({ boothPinId: pinId })
    .where(where => where.and({ congressId, userId, role: 'exhibitor' }))
    .returning('id')
    .executeTakeFirst();
  if (!ticket) {
    throw new Refusal('forbidden', 'Only an exhibitor has a booth.');
  }
}
