import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';
import type { ListedTicket } from '@congress/core/contract/console';
import { AppText } from '../../../components/AppText';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { api } from '../../../shared/redux/appStore';
import { Action } from './Action';
import { joined } from './rows';
import { useConsole } from './useConsole';

function FacultyLinks({ ticket }: { ticket: ListedTicket }) {
  const { t } = useTranslation();
  const { item } = useConsole();
  const query = useQuery({
    queryKey: ['faculty', ticket.id],
    queryFn: () => api.call('matchFaculty', item(ticket.id)),
  });
  return (
    <QueryState query={query}>
      {({ speakers }) =>
        speakers.length === 0 ? (
          <AppText color="secondary">{t('console.noFaculty')}</AppText>
        ) : (
          speakers.map(({ id, name, affiliation, linked }) => (
            <Action
              key={id}
              label={t(linked ? 'console.unlink' : 'console.link', {
                name: joined(name, affiliation),
              })}
              run={() =>
                api.call('linkSpeaker', {
                  ...item(id),
                  body: { email: linked ? '' : ticket.email },
                })
              }
              onDone={query.refetch}
            />
          ))
        )
      }
    </QueryState>
  );
}

export function TicketSheet({
  ticket,
  onClose,
}: {
  ticket: ListedTicket;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { params, item } = useConsole();
  const isRevoked = ticket.status === 'revoked';
  return (
    <Sheet title={ticket.email} onClose={onClose}>
      <AppText selectable>
        {joined(
          ticket.holderName,
          t(`roles.${ticket.role}`),
          ticket.type,
          ticket.code,
        )}
      </AppText>
      {ticket.role === 'speaker' && <FacultyLinks ticket={ticket} />}
      <Action
        kind={isRevoked ? 'secondary' : 'danger'}
        label={t(isRevoked ? 'console.restore' : 'console.revoke')}
        run={() =>
          isRevoked
            ? api.call('issueTickets', {
                params,
                body: { emails: [ticket.email] },
              })
            : api.call('revokeTicket', item(ticket.id))
        }
        onDone={onClose}
      />
    </Sheet>
  );
}
