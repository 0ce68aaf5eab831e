import type { TFunction } from 'i18next';
import { SESSION_TYPES } from '@congress/core/programme/model';

/** Translates a session type. The organizer's own label stays as it is. */
export function typeName(t: TFunction, typeOrLabel: string) {
  const type = SESSION_TYPES.find(known => known === typeOrLabel);
  return type ? t(`sessionTypes.${type}`) : typeOrLabel;
}
