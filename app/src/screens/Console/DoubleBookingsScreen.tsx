import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import { useFormat } from '../../shared/utils/useFormat';
import { ListScreen } from './parts/ListScreen';
import { sessionRow } from './parts/rows';
import { useConsole } from './parts/useConsole';

export default function DoubleBookingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const rows = useMemo(
    () =>
      doubleBookings(programme).map(({ name, sessions }, index) => ({
        id: String(index),
        label: name,
        detail: sessions
          .map(
            session =>
              `${session.title}\n${sessionRow(programme, format, session).detail}`,
          )
          .join('\n\n'),
        sessionId: sessions[1].id,
      })),
    [programme, format],
  );
  return (
    <ListScreen
      title={t('console.doubleBookings')}
      rows={rows}
      empty={t('console.noDoubleBookings')}
      onOpen={row => navigation.navigate('EditSession', { id: row.sessionId })}
    />
  );
}
