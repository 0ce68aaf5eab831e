import type { DeviceStar } from '@congress/core/stars/merge';
import type { AppThunk } from '../types';
import { userStorage } from '../userStorage';
import { starsStored, type StoredStar } from './slice';

const STARS = 'star/';

/** Reads every record on disk, another tab's included. */
export const loadStars =
  (): AppThunk<Promise<void>> => (dispatch, _getState, services) => {
    const disk = userStorage(services);
    return services.lock(STARS, async () => {
      const stars = await disk.readAll<StoredStar>(STARS);
      dispatch(starsStored(disk.isCurrent() ? stars : []));
    });
  };

/**
 * Changes records as they are on disk now, so that no tab or late reply undoes a newer tap.
 * A record also says whether it waits to be sent, so one write both saves and queues it.
 */
export const changeStars =
  (
    congressId: string,
    ids: string[],
    change: (own: DeviceStar | undefined, id: string) => DeviceStar | undefined,
  ): AppThunk<Promise<StoredStar[]>> =>
  (dispatch, _getState, services) => {
    const disk = userStorage(services);
    return services.lock(STARS, async () => {
      const stars: StoredStar[] = [];
      const writes: [string, string][] = [];
      for (const id of ids) {
        const own = (await disk.read<StoredStar>(STARS + id)) ?? undefined;
        const changed = change(own, id);
        if (changed) {
          const star = { ...changed, id, congressId };
          stars.push(star);
          if (changed !== own) {
            writes.push([STARS + id, JSON.stringify(star)]);
          }
        }
      }
      if (writes.length > 0) {
        await disk.writeTexts(writes);
        services.tabs.tell('stars');
      }
      dispatch(starsStored(disk.isCurrent() ? stars : []));
      return stars;
    });
  };
