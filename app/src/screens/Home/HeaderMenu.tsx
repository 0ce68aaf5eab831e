import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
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
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppSelector } from '../../shared/redux/hooks';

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
  const [isOpen, setOpen] = useState(false);
  const entries = ENTRIES.filter(([route]) =>
    ticket?.status === 'revoked'
      ? OPEN_WHEN_REVOKED.includes(route)
      : route !== 'Console' || ticket?.role === 'organizer',
  );
  return (
    <>
      <IconButton
        testID="menu"
        icon={MenuIcon}
        label={t('menu.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('menu.title')} onClose={() => setOpen(false)}>
          {entries.map(([route, icon]) => (
            <ListRow
              key={route}
              testID={`menu-${route}`}
              icon={icon}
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
