import type { TFunction } from 'i18next';
import { Refused, Unreachable } from '../../network/errors';
import { describeError } from './describeError';

export const describePasskeyError = (t: TFunction, error: unknown) =>
  error instanceof Refused || error instanceof Unreachable
    ? describeError(t, error)
    : t('passkeys.deviceFailed');
