import type {
  Assertion,
  CreationOptions,
  NewCredential,
  RequestOptions,
} from '@congress/core/contract/passkeys';

/** Both steps answer null when the user cancels. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: CreationOptions): Promise<NewCredential | null>;
  get(options: RequestOptions): Promise<Assertion | null>;
}
