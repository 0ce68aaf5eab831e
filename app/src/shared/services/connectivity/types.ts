export interface Connectivity {
  /** A browser's own origin. On a phone it is empty, and Sign-in asks. */
  defaultServerUrl: string;
  /** Calls back when the network changes. Only a hint: real requests decide whether we are offline. */
  watch(onChange: () => void): () => void;
}
