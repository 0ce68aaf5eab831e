import type { TFunction } from 'i18next';
import { Refused, Unreachable } from '../../network/errors';

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof Refused) {
    return t(`errors.${error.code}`, {
      replace: error.details,
      defaultValue: t('errors.unknown'),
    });
  }
  return t(
    error instanceof Unreachable ? 'errors.unreachable' : 'errors.unknown',
  );
}
