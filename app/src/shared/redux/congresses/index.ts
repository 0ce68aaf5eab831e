import { loadOutline, loadTexts } from '../programme/load';
import { syncNow } from '../sync/run';
import type { AppThunk } from '../types';
import { congressOpened } from './slice';

export {
  refreshCongresses,
  selectCongress,
  selectCongressById,
  selectCongresses,
} from './slice';

/** Resolves once what is stored shows. The download follows, and `selectSync` tells how it goes. */
export const openCongress =
  (id: string): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(congressOpened(id));
    await dispatch(loadOutline(id));
    void dispatch(loadTexts(id)).then(() => dispatch(syncNow()));
  };
