import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import { useFormat } from '../../shared/utils/useFormat';
import { ListScreen } from './parts/ListScreen';
import { joined, sessionRow } from './parts/rows';
import { useConsole } from './parts/useConsole';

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
        keywords: programme.talksBySession
          .get(session.id)
          ?.map(talk => joined(talk.number, talk.title))
          .join(' '),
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
