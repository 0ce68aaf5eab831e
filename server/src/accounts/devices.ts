import type { Transaction } from '../context';
import type { Tables } from '../database/connection';

const DEVICES_KEPT = 10;

/** An installation belongs to whoever registered it last. */
export async function registerDevice(
  { db, now }: Transaction,
  device: Omit<Tables['pushDevices'], 'registeredAt'>,
) {
  const row = { ...device, registeredAt: now };
  await db
    .insertInto('pushDevices')
    .values(row)
    .onConflict(conflict => conflict.column('installationId').doUpdateSet(row))
    .execute();
  await db
    .deleteFrom('pushDevices')
    .where('userId', '=', device.userId)
    .where(
      'installationId',
      'not in',
      db
        .selectFrom('pushDevices')
        .select('installationId')
        .where('userId', '=', device.userId)
        .orderBy('registeredAt', 'desc')
        .limit(DEVICES_KEPT),
    )
    .execute();
}
