import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineIcon, WarningIcon } from '../assets/icons';
import { congressFile } from '../shared/redux/alerts/files';
import { selectCongress } from '../shared/redux/congresses';
import { useAppSelector } from '../shared/redux/hooks';
import { useFile } from '../shared/utils/useFile';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

const REASONS = {
  offline: 'files.whenOnline',
  noSpace: 'files.noSpace',
  failed: 'viewer.failed',
} as const;

/** Shows one of the congress's files once it is on the device, or why it isn't. */
export function StoredFile({
  fileId,
  children,
}: {
  fileId: string;
  children(uri: string): ReactNode;
}) {
  const { t } = useTranslation();
  const congress = useAppSelector(selectCongress);
  const { status, uri, retry } = useFile(
    congress && congressFile(congress.id, fileId),
  );
  if (uri) {
    return children(uri);
  }
  return status === 'loading' || status === 'ready' ? (
    <Loading />
  ) : (
    <EmptyState
      icon={status === 'offline' ? OfflineIcon : WarningIcon}
      title={t(REASONS[status])}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
