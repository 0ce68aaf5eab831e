import { useQuery, useMutation, keepPreviousData } from '@tanstack/react-query';
import { queryClient } from '../../network/queryClient';
import { api } from '../redux/appStore';
import { useAppSelector } from '../redux/hooks';
import { selectOpenCongressId } from '../redux/social/badges';

/** Begins the key of every query that a connection or a block can change. */
export const PEOPLE_KEY = 'people';

/** Keys end with it, so that the server's word of a change refetches them. */
const useContactsVersion = () => useAppSelector(state => state.contactsVersion);

export function usePerson(personId: string, enabled = true) {
  const congressId = useAppSelector(selectOpenCongressId);
  return useQuery({
    queryKey: [PEOPLE_KEY, congressId, personId, useContactsVersion()],
    queryFn: () => api.call('getPerson', { params: { congressId, personId } }),
    placeholderData: data => (data?.id === personId ? data : undefined),
    enabled,
  });
}

export function useConnections() {
  const congressId = useAppSelector(selectOpenCongressId);
  return useQuery({
    queryKey: [PEOPLE_KEY, congressId, 'connections', useContactsVersion()],
    queryFn: () => api.call('listConnections', { params: { congressId } }),
    placeholderData: keepPreviousData,
  });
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
