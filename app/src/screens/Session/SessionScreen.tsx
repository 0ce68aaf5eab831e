import { useTranslation } from 'react-i18next';
import { findEntry } from '@congress/core/programme/programme';
import { SearchIcon, TicketIcon } from '../../assets/icons';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import {
  selectCongress,
  selectCongressById,
} from '../../shared/redux/congresses';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { selectSync } from '../../shared/redux/sync';
import { Detail } from './Detail';
import { ShareButton } from './ShareButton';

export default function SessionScreen({ route }: ScreenProps<'Session'>) {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  const { id, congress } = route.params;
  const entry = programme && findEntry(programme, id);
  return entry ? (
    <Screen
      title={t(entry.talk ? 'session.talk' : 'session.title')}
      action={<ShareButton programme={programme} {...entry} />}
    >
      <Detail key={id} programme={programme} {...entry} />
    </Screen>
  ) : (
    <Screen title={t('session.title')}>
      <Missing congressId={congress} hasProgramme={programme !== null} />
    </Screen>
  );
}

/** Why a link shows nothing: it may be newer than the programme on the device. */
function Missing({
  congressId,
  hasProgramme,
}: {
  congressId?: string;
  hasProgramme: boolean;
}) {
  const { t } = useTranslation();
  const isSyncing = useAppSelector(state => selectSync(state).running);
  const ticket = useAppSelector(state =>
    congressId
      ? selectCongressById(state, congressId)?.ticket
      : selectCongress(state)?.ticket,
  );
  if (ticket?.status === 'revoked') {
    return <EmptyState icon={TicketIcon} title={t('errors.ticket_revoked')} />;
  }
  if (ticket && !hasProgramme) {
    return <AwaitingProgramme />;
  }
  return isSyncing ? (
    <Loading />
  ) : (
    <EmptyState
      icon={ticket ? SearchIcon : TicketIcon}
      title={t('session.missing')}
      message={t(ticket ? 'session.missingHelp' : 'session.noTicket')}
    />
  );
}
