import { buildAgenda } from '@congress/core/agenda/agenda';
import { hasNewConflict, idsOn } from '@congress/core/changes/agendaChanges';
import { compareProgrammes } from '@congress/core/changes/changes';
import { addToLog } from '@congress/core/changes/log';
import type { Programme } from '@congress/core/programme/programme';
import { selectLanguage } from '../account/slices';
import { selectAgendaOf } from '../agenda';
import { selectCongressById } from '../congresses/slice';
import { selectStarredIdsOf } from '../stars/slice';
import type { AppThunk } from '../types';
import { changesLogged, selectChangesOf } from './changeLog';
import { notify } from './notify';
import { changesSummary } from './wording';

/** Logs what a sync changed, and sums up the user's own changes in one notification. */
export const noteChanges =
  (
    congressId: string,
    before: Programme,
    after: Programme,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { now }) => {
    const changes = compareProgrammes(before, after);
    if (changes.length === 0) {
      return;
    }
    const state = getState();
    const agenda = selectAgendaOf(state, congressId);
    const formerAgenda = buildAgenda({
      programme: before,
      starredIds: selectStarredIdsOf(state, congressId),
      speakerIds: selectCongressById(state, congressId)?.speakerIds,
      meetings: agenda.flatMap(card => card.meeting ?? []),
    });
    const ownIds = new Set(idsOn([...formerAgenda, ...agenda]));
    const log = selectChangesOf(state, congressId);
    dispatch(
      changesLogged({ congressId, log: addToLog(log, changes, ownIds, now()) }),
    );
    const own = changes.filter(change => ownIds.has(change.id));
    if (own.length > 0) {
      await dispatch(
        notify({
          id: `changes-${congressId}`,
          kind: 'sessions',
          target: { congressId, route: 'Changes' },
          ...changesSummary(
            own,
            hasNewConflict(formerAgenda, agenda),
            after.zone,
            selectLanguage(state),
          ),
        }),
      );
    }
  };
