import { useTranslation } from 'react-i18next';
import { OfflineIcon } from '../assets/icons';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { reconnect, selectSync } from '../shared/redux/sync';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/** Stands in for a screen until the programme's first download is in, and says if it failed. */
export function AwaitingProgramme() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => {
    const { failure, running } = selectSync(state);
    return failure !== null && !running;
  });
  return hasFailed ? (
    <EmptyState
      icon={OfflineIcon}
      title={t('session.notDownloaded')}
      message={t('session.notDownloadedHelp')}
      action={{
        label: t('common.retry'),
        onPress: () => dispatch(reconnect()),
      }}
    />
  ) : (
    <Loading />
  );
}
