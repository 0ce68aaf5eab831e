import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AssistantIcon,
  ChangesIcon,
  ConsoleIcon,
  InfoIcon,
  MapIcon,
  MeetingIcon,
  MenuIcon,
  ScanIcon,
  SettingsIcon,
  SwitchIcon,
  TicketIcon,
} from '../../assets/icons';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectBadges } from '../../shared/redux/social/badges';

const ENTRIES = [
  ['Changes', ChangesIcon],
  ['Meetings', MeetingIcon],
  ['Assistant', AssistantIcon],
  ['Floorplan', MapIcon],
  ['Scanner', ScanIcon],
  ['InfoCenter', InfoIcon],
  ['Ticket', TicketIcon],
  ['Console', ConsoleIcon],
  ['Settings', SettingsIcon],
  ['CongressPicker', SwitchIcon],
] as const;

const OPEN_WHEN_REVOKED = ['Ticket', 'Settings', 'CongressPicker'];

export function HeaderMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = useAppSelector(selectCongress)?.ticket;
  const meetings = useAppSelector(state => selectBadges(state).meetings);
  const info = useAppSelector(state => selectBadges(state).info);
  const counts: Record<string, number> = {
    Meetings: meetings,
    InfoCenter: info,
  };
  const [isOpen, setOpen] = useState(false);
  const entries = ENTRIES.filter(([route]) =>
    ticket?.status === 'revoked'
      ? OPEN_WHEN_REVOKED.includes(route)
      : route !== 'Console' || ticket?.role === 'organizer',
  );
  const waiting = entries.reduce(
    (sum, [route]) => sum + (counts[route] ?? 0),
    0,
  );
  return (
    <>
      <IconButton
        testID="menu"
        icon={MenuIcon}
        label={t('menu.title') + (waiting > 0 ? ` (${waiting})` : '')}
        onPress={() => setOpen(true)}
      />
      <View style={styles.badge}>
        <Badge count={waiting} />
      </View>
      {isOpen && (
        <Sheet title={t('menu.title')} onClose={() => setOpen(false)}>
          {entries.map(([route, icon]) => (
            <ListRow
              key={route}
              testID={`menu-${route}`}
              icon={icon}
              right={<Badge count={counts[route] ?? 0} />}
              label={t(`menu.${route}`)}
              onPress={() => {
                setOpen(false);
                navigation.navigate(route);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
