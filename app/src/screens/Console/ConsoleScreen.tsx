import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import { ForwardIcon } from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useColors } from '../../styles/theme';
import { Action } from './parts/Action';
import { saveExport } from './parts/downloads';
import { useConsole } from './parts/useConsole';

const SECTIONS = [
  ['Import', 'import'],
  ['ManageSessions', 'sessions'],
  ['ManageRooms', 'rooms'],
  ['ManageSpeakers', 'speakers'],
  ['ManageLevels', 'levels'],
  ['ManageTickets', 'tickets'],
  ['AnnouncementsEditor', 'announcements'],
  ['QrCodes', 'qrCodes'],
  ['EditCongress', 'congress'],
] as const;

export default function ConsoleScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { programme, params } = useConsole();
  const total = useMemo(() => doubleBookings(programme).length, [programme]);
  return (
    <Screen scroll title={t('console.title')}>
      <SyncBanner />
      {total > 0 && (
        <Banner
          tone="danger"
          testID="double-bookings"
          message={t('console.doubleBookingCount', { total })}
          action={{
            label: t('console.show'),
            onPress: () => navigation.navigate('DoubleBookings'),
          }}
        />
      )}
      <Card>
        {SECTIONS.map(([route, key]) => (
          <ListRow
            key={key}
            testID={`console-${key}`}
            label={t(`console.${key}`)}
            right={<ForwardIcon color={colors.secondary} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
      <Action label={t('console.export')} run={() => saveExport(params)} />
    </Screen>
  );
}
