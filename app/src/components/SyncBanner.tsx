import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { reconnect, selectSync } from '../shared/redux/sync';
import { installation } from '../shared/services/installation';
import { Banner } from './Banner';

/** An update of a few parts is over too soon to be worth moving the list for. */
const FEWEST_PARTS_SHOWN = 5;

function DownloadBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, progress, running } = useAppSelector(selectSync);

  if (progress && progress.downloaded >= FEWEST_PARTS_SHOWN) {
    const percent = Math.floor((100 * progress.done) / progress.total);
    return (
      <Banner
        testID="sync-progress"
        message={t('sync.progress', { percent })}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        testID="sync-failure"
        tone={failure === 'storage' ? 'danger' : 'info'}
        message={t(`sync.${failure}`)}
        action={{
          label: t(running ? 'sync.trying' : 'sync.retry'),
          onPress: () => dispatch(reconnect()),
        }}
      />
    );
  }
  return null;
}

function InstallationBanner() {
  const { t } = useTranslation();
  const isUpdateWaiting = useSyncExternalStore(
    installation.onUpdateWaiting,
    installation.isUpdateWaiting,
  );
  const [isNoticeClosed, setNoticeClosed] = useState(false);

  if (isUpdateWaiting) {
    return (
      <Banner
        testID="app-update"
        message={t('sync.update')}
        action={{ label: t('sync.reload'), onPress: installation.applyUpdate }}
      />
    );
  }
  return installation.worksOffline || isNoticeClosed ? null : (
    <Banner
      message={t('sync.needsHttps')}
      action={{
        label: t('common.close'),
        onPress: () => setNoticeClosed(true),
      }}
    />
  );
}

export function SyncBanner() {
  return (
    <>
      <DownloadBanner />
      <InstallationBanner />
    </>
  );
}
