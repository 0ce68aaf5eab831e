import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { byId } from '@congress/core/collections';
import { Refused } from '../../../network/errors';
import { selectAgenda } from '../agenda';
import { selectOpenId } from '../congresses/slice';
import { selectProgramme } from '../programme/slice';
import type { AppThunk } from '../types';
import { congressFile, selectStoredFiles, storeFile } from './files';

/** A session on the agenda brings its talks' files; a talk brings its own and its session's. */
export const selectMissingAgendaFiles = createSelector(
  [selectAgenda, selectProgramme, selectStoredFiles],
  (agenda, programme, stored) => {
    const owners = agenda.flatMap(({ session, entries }) =>
      entries.flatMap(({ talk, cancelled }) =>
        session && !cancelled
          ? [
              session,
              ...(talk
                ? [talk]
                : (programme?.talksBySession.get(session.id) ?? [])),
            ]
          : [],
      ),
    );
    return [
      ...byId(owners.flatMap(owner => owner.attachments)).values(),
    ].filter(({ fileId }) => !(fileId in stored));
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** One at a time, soonest first. A file that the server refuses doesn't hold up the rest. */
export const downloadAgendaFiles =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const congressId = selectOpenId(getState()) ?? '';
    let refusal: Refused | undefined;
    for (const { fileId } of selectMissingAgendaFiles(getState())) {
      try {
        await dispatch(storeFile(congressFile(congressId, fileId)));
      } catch (error) {
        if (!(error instanceof Refused)) {
          throw error;
        }
        refusal = error;
      }
    }
    if (refusal) {
      throw refusal;
    }
  };
