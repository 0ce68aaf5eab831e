import type { TFunction } from 'i18next';
import type { Facet } from '@congress/core/programme/filters';
import type { Programme } from '@congress/core/programme/programme';
import { typeName } from '../../shared/utils/typeName';

/** What a filter's value is called on screen. */
export const valueName = (
  t: TFunction,
  programme: Programme,
  facet: Facet,
  value: string,
) =>
  facet === 'type'
    ? typeName(t, value)
    : facet === 'room'
      ? (programme.roomById.get(value)?.name ?? t('filters.room'))
      : value;
