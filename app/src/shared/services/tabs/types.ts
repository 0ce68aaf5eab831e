/** What one tab changed in the storage that all of them share. */
export type TabNews = 'stars' | 'user';

/** The app's other browser tabs. */
export interface Tabs {
  tell(news: TabNews): void;
  listen(listener: (news: TabNews) => void): void;
  /** Starts this tab afresh from what is stored. */
  reload(): void;
}
