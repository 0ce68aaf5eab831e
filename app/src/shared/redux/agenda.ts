import { createSelector } from '@reduxjs/toolkit';
import { buildAgenda, type AgendaCard } from '@congress/core/agenda/agenda';
import { clashesById, type Clash } from '@congress/core/agenda/conflicts';
import { selectCongress, selectCongresses } from './congresses';
import { selectProgrammeOf } from './programme';
import { selectAgendaMeetings } from './social/meetings';
import { selectStarredIdsOf } from './stars';
import type { RootState } from './types';

const EMPTY: AgendaCard[] = [];

const selectSpeakerIdsOf = (state: RootState, congressId: string) =>
  selectCongresses(state).find(congress => congress.id === congressId)
    ?.speakerIds;

export const selectAgendaOf = createSelector(
  [
    selectProgrammeOf,
    selectStarredIdsOf,
    selectSpeakerIdsOf,
    selectAgendaMeetings,
  ],
  (programme, starredIds, speakerIds, meetings) =>
    programme
      ? buildAgenda({ programme, starredIds, speakerIds, meetings })
      : EMPTY,
);

export const selectAgenda = (state: RootState) =>
  selectAgendaOf(state, selectCongress(state)?.id ?? '');

const selectClashes = createSelector(selectAgenda, clashesById);

/** Whether a session or talk on the agenda clashes. A session does when any of its starred talks does. */
export const selectClash = (state: RootState, id: string): Clash | null =>
  selectClashes(state).get(id) ?? null;
