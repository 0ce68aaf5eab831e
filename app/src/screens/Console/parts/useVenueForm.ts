import type { Venue } from '@congress/core/programme/model';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { selectProgramme } from '../../../shared/redux/programme';
import { syncNow } from '../../../shared/redux/sync';
import { useConsole } from './useConsole';

/** An editor's `initial` and `load`, for what the device holds whole. */
export function useVenueForm<Values>(read: (venue: Venue) => Values) {
  const dispatch = useAppDispatch();
  const { venue } = useConsole().programme;
  return {
    initial: read(venue),
    load: () =>
      dispatch(async (_dispatch, getState) => {
        await dispatch(syncNow());
        return read(selectProgramme(getState())?.venue ?? venue);
      }),
  };
}
