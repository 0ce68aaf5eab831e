import { useEffect, useRef } from 'react';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { Role } from '@congress/core/people';
import { queryClient } from '../../network/queryClient';
import { api } from '../redux/appStore';
import { useAppSelector } from '../redux/hooks';
import { selectOpenCongressId } from '../redux/social/badges';

/** Begins the key of every query that a connection or a block can change. */
export const PEOPLE_KEY = 'people';

/** Asks again after a reconnection or the server's word of a change. If that fails, the last answer stays. */
function useAskAgain({ refetch }: { refetch(): unknown }, isWanted = true) {
  const version = useAppSelector(state => state.contactsVersion);
  const seen = useRef(version);
  useEffect(() => {
    if (seen.current !== version && isWanted) {
      refetch();
    }
    seen.current = version;
  }, [version, isWanted, refetch]);
}

export function usePerson(personId: string, enabled = true) {
  const congressId = useAppSelector(selectOpenCongressId);
  const query = useQuery({
    queryKey: [PEOPLE_KEY, congressId, personId],
    queryFn: () => api.call('getPerson', { params: { congressId, personId } }),
    enabled,
  });
  useAskAgain(query, enabled);
  return query;
}

export function usePeopleSearch(q: string, role: Role | undefined) {
  const congressId = useAppSelector(selectOpenCongressId);
  const query = useInfiniteQuery({
    queryKey: [PEOPLE_KEY, congressId, 'search', q, role],
    queryFn: ({ pageParam: after }) =>
      api.call('searchPeople', { query: { congressId, q, role, after } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
  });
  // Otherwise a server's restart would have a whole venue fetch every page again.
  useAskAgain(query, query.isError);
  return query;
}

export function useConnections() {
  const congressId = useAppSelector(selectOpenCongressId);
  const query = useQuery({
    queryKey: [PEOPLE_KEY, congressId, 'connections'],
    queryFn: () => api.call('listConnections', { params: { congressId } }),
  });
  useAskAgain(query);
  return query;
}

export function useBlocked() {
  const query = useQuery({
    queryKey: [PEOPLE_KEY, 'blocks'],
    queryFn: () => api.call('listBlocks'),
  });
  useAskAgain(query);
  return query;
}

type Action =
  | 'requestConnection'
  | 'acceptConnection'
  | 'declineConnection'
  | 'blockPerson'
  | 'unblockPerson';

export function usePeopleAction(personId: string) {
  const params = { congressId: useAppSelector(selectOpenCongressId), personId };
  return useMutation({
    mutationFn: (action: Action) =>
      action === 'blockPerson'
        ? api.call(action, { body: params })
        : api.call(action, { params }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [PEOPLE_KEY] }),
  });
}
