/** What a browser needs to keep the app offline. A phone's system sees to all of it. */
export interface Installation {
  worksOffline: boolean;
  /** Asks that stored data isn't evicted when space runs low. */
  keepData(): void;
  isUpdateWaiting(): boolean;
  onUpdateWaiting(listener: () => void): () => void;
  applyUpdate(): void;
}
