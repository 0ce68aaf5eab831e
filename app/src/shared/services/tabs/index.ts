import type { Tabs } from './types';

/** Outside a browser only one copy of the app runs. */
export const tabs: Tabs = { tell() {}, listen() {}, reload() {} };
