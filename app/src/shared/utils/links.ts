import { WEB_APP_PATH } from '@congress/core/contract/paths';

export interface EntryLink {
  id: string;
  congress?: string;
}

export const entryLink = (serverUrl: string, congressId: string, id: string) =>
  `${serverUrl}${WEB_APP_PATH}session/${id}?congress=${congressId}`;

/** Reads a web address or a `conferencecongress://` one. Null when it names no session or talk. */
export function readEntryLink(url: string): EntryLink | null {
  const id = /^[^?#]*\/session\/([\w-]+)/.exec(url)?.[1];
  const congress = /[?&]congress=([\w-]+)/.exec(url)?.[1];
  return id ? { id, congress } : null;
}
