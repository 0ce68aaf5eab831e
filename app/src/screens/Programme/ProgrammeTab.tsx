import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CalendarIcon } from '../../assets/icons';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { EmptyState } from '../../components/EmptyState';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { syncNow } from '../../shared/redux/sync';
import { Finder } from './Finder';

export default function ProgrammeTab() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOrganizer = useAppSelector(
    state => selectCongress(state)?.ticket.role === 'organizer',
  );
  const programme = useAppSelector(selectProgramme);
  if (!programme) {
    return <AwaitingProgramme />;
  }
  if (programme.sessions.length > 0) {
    return <Finder key={programme.venue.congress.id} programme={programme} />;
  }
  const action = isOrganizer
    ? {
        label: t('console.import'),
        onPress: () => navigation.navigate('Import'),
      }
    : { label: t('programme.refresh'), onPress: () => dispatch(syncNow()) };
  return (
    <EmptyState
      icon={CalendarIcon}
      title={t('programme.empty')}
      message={isOrganizer ? undefined : t('programme.emptyHelp')}
      action={action}
    />
  );
}
