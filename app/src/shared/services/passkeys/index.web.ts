import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { Passkeys } from './types';

const unlessCancelled = (error: Error) =>
  error.name === 'NotAllowedError' ? null : Promise.reject(error);

export const passkeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: optionsJSON =>
    startRegistration({ optionsJSON }).catch(unlessCancelled),
  get: optionsJSON =>
    startAuthentication({ optionsJSON }).catch(unlessCancelled),
};
