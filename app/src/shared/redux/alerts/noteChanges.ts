import { buildAgenda } from '@congress/core/agenda/agenda';
import { hasNewConflict, idsOn } from '@congress/core/changes/agendaChanges';
import { compareProgrammes } from '@congress/core/changes/changes';
import { addToLog } from '@congress/core/changes/log';
import type { Programme } from '@congress/core/programme/programme';
import type { Notice } from '../../services/notifications/types';
import { selectLanguage } from '../account/slices';
import { selectCongressById } from '../congresses/slice';
import { selectAgendaMeetings } from '../social/meetings';
import { selectStarredIdsOf } from '../stars/slice';
import type { AppThunk, RootState } from '../types';
import { userStorage } from '../userStorage';
import {
  CHANGES,
  logStored,
  selectChangesOf,
  type StoredLog,
} from './changeLog';
import { notify } from './notify';
import { changesSummary } from './wording';

interface Update {
  congressId: string;
  version: number;
  before: Programme;
  after: Programme;
}

/** What changed, which of it is the user's own, and the one notice that sums that up. */
function newsOf(state: RootState, { congressId, before, after }: Update) {
  const agendaIn = (programme: Programme) =>
    buildAgenda({
      programme,
      starredIds: selectStarredIdsOf(state, congressId),
      speakerIds: selectCongressById(state, congressId)?.speakerIds,
      meetings: selectAgendaMeetings(state, congressId),
    });
  const formerAgenda = agendaIn(before);
  const agenda = agendaIn(after);
  const changes = compareProgrammes(before, after);
  const ownIds = new Set(idsOn([...formerAgenda, ...agenda]));
  const own = changes.filter(change => ownIds.has(change.id));
  const notice: Notice | false = own.length > 0 && {
    id: `changes-${congressId}`,
    kind: 'sessions',
    target: { congressId, route: 'Changes' },
    ...changesSummary(
      own,
      hasNewConflict(formerAgenda, agenda),
      after.zone,
      selectLanguage(state),
    ),
  };
  return { changes, ownIds, notice };
}

/** Gives `commit` the log's entry to save in the manifest's own write: a kill keeps both or neither. */
export const commitWithChanges =
  (
    update: Update,
    commit: (entries: [key: string, text: string][]) => Promise<void>,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, services) => {
    const { congressId, version } = update;
    const disk = userStorage(services);
    const key = CHANGES + congressId;
    return services.lock(CHANGES, async () => {
      const stored = await disk.read<StoredLog>(key).catch(() => null);
      const { changes, ownIds, notice } = newsOf(getState(), update);
      const isNotedByAnotherTab = stored?.version === version;
      const earlier =
        stored?.changes ?? selectChangesOf(getState(), congressId);
      const log = isNotedByAnotherTab
        ? stored
        : {
            version,
            changes: addToLog(earlier, changes, ownIds, services.now()),
          };
      await commit([[key, JSON.stringify(log)]]);
      if (disk.isCurrent()) {
        dispatch(logStored({ congressId, log }));
        if (notice && !isNotedByAnotherTab) {
          await dispatch(notify(notice));
        }
      }
    });
  };
