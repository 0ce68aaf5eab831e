import { useTranslation } from 'react-i18next';
import { CalendarIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { syncNow } from '../../shared/redux/sync';
import { Finder } from './Finder';

export default function ProgrammeTab() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const programme = useAppSelector(selectProgramme);
  if (!programme) {
    return <Loading />;
  }
  return programme.sessions.length > 0 ? (
    <Finder key={programme.venue.congress.id} programme={programme} />
  ) : (
    <EmptyState
      icon={CalendarIcon}
      title={t('programme.empty')}
      message={t('programme.emptyHelp')}
      action={{
        label: t('programme.refresh'),
        onPress: () => dispatch(syncNow()),
      }}
    />
  );
}
