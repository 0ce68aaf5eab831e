import type { ReactNode } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { WarningIcon } from '../assets/icons';
import { describeError } from '../shared/utils/describeError';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export function QueryState<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <EmptyState
      icon={WarningIcon}
      title={describeError(t, query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  ) : (
    <Loading />
  );
}
