import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { Texts } from '@congress/core/programme/model';
import type { Manifest } from '@congress/core/programme/parts';
import type { Programme } from '@congress/core/programme/programme';
import { selectIsAdmitted, selectOpenId } from '../congresses/slice';
import type { RootState } from '../types';

export interface LoadedProgramme {
  manifest: Manifest;
  programme: Programme;
  texts: Texts | null;
  /** Some texts are missing or damaged on disk. */
  needsRepair: boolean;
}

export const programmeLoaded = createAction<{
  congressId: string;
  loaded: LoadedProgramme;
}>('programme/loaded');

// Not a createSlice, whose Immer would walk and freeze megabytes.
export const programmeReducer: Reducer<Record<string, LoadedProgramme>> = (
  state = {},
  action,
) =>
  programmeLoaded.match(action)
    ? { ...state, [action.payload.congressId]: action.payload.loaded }
    : state;

const selectLoaded = (state: RootState, id: string | null) =>
  id && selectIsAdmitted(state, id) ? state.programme[id] : undefined;

export const selectProgrammeOf = (state: RootState, id: string | null) =>
  selectLoaded(state, id)?.programme ?? null;
export const selectProgramme = (state: RootState) =>
  selectProgrammeOf(state, selectOpenId(state));

/** Null until read or downloaded. They are read when their congress is opened. */
export const selectTexts = (state: RootState) =>
  selectLoaded(state, selectOpenId(state))?.texts ?? null;
