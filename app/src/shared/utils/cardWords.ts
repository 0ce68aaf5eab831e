import type { TFunction } from 'i18next';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { roomNameOf, type Programme } from '@congress/core/programme/programme';

export const cardTitle = (t: TFunction, { session, meeting }: AgendaCard) =>
  session?.title ?? t('agenda.meetingWith', { name: meeting?.personName });

export const cardPlace = (
  programme: Programme,
  { session, meeting }: AgendaCard,
) => (session ? roomNameOf(programme, session) : meeting?.location);
