import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '@congress/core/time/zone';
import { TicketIcon } from '../../assets/icons';
import { Contained } from '../../components/Contained';
import { EmptyState } from '../../components/EmptyState';
import { LastSync } from '../../components/LastSync';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { agendaScreens } from '../../routes/agendaRoutes';
import type { ScreenProps, TabName } from '../../routes/names';
import { onDemand } from '../../routes/onDemand';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppSelector } from '../../shared/redux/hooks';
import ProgrammeTab from '../Programme/ProgrammeTab';
import { BottomBar } from './BottomBar';
import { HeaderMenu } from './HeaderMenu';

const AgendaTab = onDemand(() => import('../Agenda/AgendaTab'));
const PeopleTab = onDemand(() => import('./PeopleTab'));
const ChatsTab = onDemand(() => import('../Chats/ChatsTab'));

// As elements, so that a change of tab redraws none of them.
const TABS: Record<TabName, ReactElement> = {
  programme: <ProgrammeTab />,
  agenda: <AgendaTab />,
  people: <PeopleTab />,
  chats: <ChatsTab />,
};

/** Reads the code of the two screens that most visits go on to. One that fails is read again when opened. */
function preloadPlanning() {
  void Promise.allSettled([
    agendaScreens.Session.preload(),
    AgendaTab.preload(),
  ]);
}

export default function HomeScreen({ route, navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const congress = useAppSelector(selectCongress);
  const asked = route.params?.tab;
  const tab = asked && asked in TABS ? asked : 'programme';
  const [visited, setVisited] = useState([tab]);
  if (!visited.includes(tab)) {
    setVisited([...visited, tab]);
  }
  useEffect(() => {
    const timer = setTimeout(preloadPlanning, SECOND);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Screen
      back={false}
      title={congress?.name ?? ''}
      subtitle={<LastSync />}
      action={<HeaderMenu />}
      footer={
        <BottomBar
          active={tab}
          onSelect={name => navigation.setParams({ tab: name })}
        />
      }
    >
      {congress?.ticket.status === 'revoked' ? (
        <EmptyState
          icon={TicketIcon}
          title={t('errors.ticket_revoked')}
          message={t('ticket.revokedHelp')}
        />
      ) : (
        <>
          <SyncBanner />
          {visited.map(name => (
            <View
              key={name}
              style={name === tab ? styles.shown : styles.hidden}
            >
              <Contained>{TABS[name]}</Contained>
            </View>
          ))}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
