import type { Was } from '@congress/core/console/fields';
import { Refusal } from '../refusal';

export const editConflict = () =>
  new Refusal(
    'edit_conflict',
    'Someone else changed this since you read it, so nothing was saved.',
  );

/** Refuses a save whose form was read before the stored row last changed. An empty string is a null. */
export function checkUnchanged(was: Was, stored: object | null) {
  const isStale = Object.entries(stored ?? {}).some(
    ([name, value]) => was && name in was && was[name] !== (value ?? ''),
  );
  if (isStale) {
    throw editConflict();
  }
}
