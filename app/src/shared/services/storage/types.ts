export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** The values of all keys that start with `prefix`. */
  getAllUnder(prefix: string): Promise<(string | null)[]>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
