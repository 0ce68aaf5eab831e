export interface SavedSignIn {
  userId: string;
  refreshToken: string;
}

export interface SecureStore {
  read(): Promise<SavedSignIn | null>;
  write(signIn: SavedSignIn): Promise<void>;
  clear(): Promise<void>;
}
