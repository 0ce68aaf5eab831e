import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, keepPreviousData } from '@tanstack/react-query';
import type { ListedTicket } from '@congress/core/contract/console';
import { QueryState } from '../../components/QueryState';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { SearchedList } from './parts/ListScreen';
import { joined } from './parts/rows';
import { TicketSheet } from './parts/TicketSheet';
import { useConsole } from './parts/useConsole';

export default function ManageTicketsScreen({
  navigation,
}: ScreenProps<'ManageTickets'>) {
  const { t } = useTranslation();
  const { params } = useConsole();
  const [q, setQ] = useState('');
  const [open, setOpen] = useState<ListedTicket | null>(null);
  const pages = useInfiniteQuery({
    queryKey: ['tickets', params, q],
    queryFn: ({ pageParam: after }) =>
      api.call('listTickets', { params, query: { q, after } }),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
    // It is read afresh on returning from the form that issues tickets.
    enabled: useIsFocused(),
    staleTime: 0,
  });
  const rows = (pages.data?.pages ?? [])
    .flatMap(page => page.tickets)
    .map(ticket => ({
      ...ticket,
      label: ticket.email,
      warning: ticket.status === 'revoked' && t('console.revoked'),
      detail: joined(ticket.holderName, t(`roles.${ticket.role}`), ticket.type),
    }));
  return (
    <>
      <SearchedList
        title={t('console.tickets')}
        rows={rows}
        empty={t('console.nothingYet')}
        query={q}
        onQuery={setQ}
        onOpen={row => setOpen(row)}
        onAdd={() => navigation.navigate('IssueTickets')}
        onEndReached={() => pages.fetchNextPage({ cancelRefetch: false })}
      >
        {pages.data ? null : (
          <QueryState query={pages}>{() => null}</QueryState>
        )}
      </SearchedList>
      {open && (
        <TicketSheet
          ticket={open}
          onClose={() => {
            setOpen(null);
            void pages.refetch();
          }}
        />
      )}
    </>
  );
}
