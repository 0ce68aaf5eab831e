import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { findEntry } from '@congress/core/programme/programme';
import { selectSignedIn } from '../shared/redux/account';
import {
  refreshCongresses,
  selectCongress,
  selectCongressById,
  selectCongresses,
} from '../shared/redux/congresses';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectProgrammeOf } from '../shared/redux/programme';
import type { AppThunk, RootState } from '../shared/redux/types';
import { readEntryLink, type EntryLink } from '../shared/utils/links';
import { useGoTo } from '../shared/utils/useGoTo';

/** The user's congress that a link leads into. Failing that, the open one says why it doesn't. */
function selectCongressOf(state: RootState, link: EntryLink) {
  const holder = selectCongresses(state).find(({ id }) => {
    const programme = selectProgrammeOf(state, id);
    return id === link.congress || (programme && findEntry(programme, link.id));
  });
  return (holder ?? selectCongress(state))?.id;
}

/** The ticket for a link's congress may be newer than the device's list. Offline, the list stands. */
const learnCongressOf =
  ({ congress }: EntryLink): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    if (
      congress &&
      selectSignedIn(state) &&
      !selectCongressById(state, congress)
    ) {
      await dispatch(refreshCongresses()).catch(() => {});
    }
  };

/** Keeps a link to a session or talk through sign-in and a change of congress, then opens it. */
export function LinkWatcher() {
  const dispatch = useAppDispatch();
  const [link, setLink] = useState<EntryLink | null>(null);
  useEffect(() => {
    async function follow(url?: string | null) {
      const opened = readEntryLink(url ?? '');
      if (opened) {
        await dispatch(learnCongressOf(opened));
        setLink(opened);
      }
    }
    void Linking.getInitialURL().then(follow);
    const listener = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => listener.remove();
  }, [dispatch]);
  const congressId = useAppSelector(
    state => link && selectCongressOf(state, link),
  );
  const destination = useMemo(
    () =>
      link && congressId
        ? { congressId, route: 'Session', params: link }
        : null,
    [link, congressId],
  );
  useGoTo(destination, setLink);
  return null;
}
