import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import {
  CalendarIcon,
  ForwardIcon,
  ImportIcon,
  InfoIcon,
  MapIcon,
  PeopleIcon,
  ScanIcon,
  SettingsIcon,
  TicketIcon,
} from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { PIN_ICONS } from '../../shared/utils/pinIcons';
import { useColors } from '../../styles/theme';
import { Action } from './parts/Action';
import { saveExport } from './parts/downloads';
import { useConsole } from './parts/useConsole';

const GROUPS = [
  [
    'programme',
    [
      ['Import', 'import', ImportIcon],
      ['ManageSessions', 'sessions', CalendarIcon],
      ['ManageSpeakers', 'speakers', PeopleIcon],
    ],
  ],
  [
    'venue',
    [
      ['ManageRooms', 'rooms', PIN_ICONS.room],
      ['ManageLevels', 'levels', MapIcon],
      ['QrCodes', 'qrCodes', ScanIcon],
    ],
  ],
  [
    'congress',
    [
      ['ManageTickets', 'tickets', TicketIcon],
      ['AnnouncementsEditor', 'announcements', InfoIcon],
      ['EditCongress', 'congress', SettingsIcon],
    ],
  ],
] as const;

export default function ConsoleScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { programme, params } = useConsole();
  const total = useMemo(() => doubleBookings(programme).length, [programme]);
  return (
    <Screen scroll title={t('menu.Console')}>
      <SyncBanner />
      {total > 0 && (
        <Banner
          inset
          tone="danger"
          testID="double-bookings"
          message={t('console.doubleBookingCount', { total })}
          action={{
            label: t('console.show'),
            onPress: () => navigation.navigate('DoubleBookings'),
          }}
        />
      )}
      {GROUPS.map(([group, sections]) => (
        <Card key={group}>
          <Heading>{t(`console.groups.${group}`)}</Heading>
          {sections.map(([route, key, icon]) => (
            <ListRow
              key={key}
              testID={`console-${key}`}
              icon={icon}
              label={t(`console.${key}`)}
              right={<ForwardIcon size={20} color={colors.secondary} />}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Card>
      ))}
      <Action label={t('console.export')} run={() => saveExport(params)} />
    </Screen>
  );
}
