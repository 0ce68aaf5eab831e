export interface PasskeyTables {
  passkeys: {
    id: string;
    userId: string;
    /** Base64url, like `publicKey`. */
    credentialId: string;
    publicKey: string;
    counter: number;
    createdAt: number;
    lastUsedAt: number | null;
  };
}
