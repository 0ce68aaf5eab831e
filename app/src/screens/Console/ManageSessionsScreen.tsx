import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import type { Session } from '@congress/core/programme/model';
import type { Programme } from '@congress/core/programme/programme';
import { useFormat } from '../../shared/utils/useFormat';
import { ListScreen } from './parts/ListScreen';
import { joined, sessionRow } from './parts/rows';
import { useConsole } from './parts/useConsole';

/** A session is also found by its kind, its people and its talks. */
function keywordsOf(programme: Programme, session: Session) {
  const talks = programme.talksBySession.get(session.id) ?? [];
  const people = [
    ...session.chairIds,
    ...session.speakerIds,
    ...talks.flatMap(talk => talk.speakerIds),
  ];
  return joined(
    session.typeLabel,
    session.track,
    ...people.map(id => programme.speakerById.get(id)?.name),
    ...talks.map(talk => joined(talk.number, talk.title)),
  );
}

export default function ManageSessionsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const rows = useMemo(() => {
    const clashing = new Set(
      doubleBookings(programme).flatMap(each => each.sessions),
    );
    const cancelled = [...programme.sessionById.values()].filter(
      session => session.cancelled,
    );
    return [...programme.sessions, ...cancelled].map(session => {
      return {
        ...sessionRow(programme, format, session),
        warning: session.cancelled
          ? t('console.cancelled')
          : clashing.has(session) && t('console.doubleBooked'),
        keywords: () => keywordsOf(programme, session),
      };
    });
  }, [programme, format, t]);
  return (
    <ListScreen
      title={t('console.sessions')}
      rows={rows}
      empty={t('console.noSessions')}
      onOpen={({ id }) => navigation.navigate('EditSession', { id })}
      onAdd={() => navigation.navigate('EditSession', {})}
    />
  );
}
