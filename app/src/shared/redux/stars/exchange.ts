import {
  isSameRecord,
  isWaiting,
  mend,
  reconcile,
  type DeviceStar,
  type Star,
} from '@congress/core/stars/merge';
import { toIso } from '@congress/core/time/zone';
import { isFinalRefusal } from '../../../network/errors';
import type { AppThunk } from '../types';
import { changeStars } from './records';
import type { StoredStar } from './slice';

const fromJson = (star: { starred: boolean; changedAt: string }): Star => ({
  starred: star.starred,
  changedAt: Date.parse(star.changedAt),
});

/** Changes a record only if no tap has replaced it since it was read. */
const replace = (star: StoredStar, next: DeviceStar) =>
  changeStars(star.congressId, [star.id], own =>
    isSameRecord(own, star) ? next : own,
  );

const sendStar =
  (star: StoredStar): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    const outcome = await api
      .call(star.starred ? 'putStar' : 'deleteStar', {
        params: { id: star.id },
        query: { changedAt: toIso(star.changedAt) },
      })
      .then(
        (stands): DeviceStar => ({ ...fromJson(stands), status: 'sent' }),
        (error: unknown): DeviceStar => {
          if (!isFinalRefusal(error)) {
            throw error;
          }
          return { ...star, status: 'refused' };
        },
      );
    await dispatch(replace(star, outcome));
  };

export const sendStars =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { api, serverClock, coalesce }) =>
    coalesce('sendStars', async () => {
      const waiting = Object.values(getState().stars.records).filter(isWaiting);
      if (waiting.some(star => star.status === 'tapped')) {
        // Its reply tells the server's time, which the taps' stamps are mended by.
        await api.call('health');
      }
      const reading = serverClock.reading();
      for (const read of waiting) {
        const [star] =
          read.status === 'tapped'
            ? await dispatch(replace(read, mend(read, reading)))
            : [read];
        if (star?.status === 'stamped') {
          await dispatch(sendStar(star));
        }
      }
    });

/** Takes the server's later records, and queues again those that the server lacks. */
export const fetchStars =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const { stars } = await api.call('listStars', { params: { congressId } });
    const remote = new Map(stars.map(star => [star.id, fromJson(star)]));
    const { records } = getState().stars;
    const ownIds = Object.keys(records).filter(
      id => records[id]?.congressId === congressId,
    );
    const differing = [...new Set([...remote.keys(), ...ownIds])].filter(
      id => reconcile(records[id], remote.get(id)) !== records[id],
    );
    if (differing.length > 0) {
      await dispatch(
        changeStars(congressId, differing, (own, id) =>
          reconcile(own, remote.get(id)),
        ),
      );
    }
  };
