import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { SyncBanner } from '../../../components/SyncBanner';
import { onDemand } from '../../../routes/onDemand';
import { selectCongress } from '../../../shared/redux/congresses';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectProgramme } from '../../../shared/redux/programme';

/** A screen that shows only while the user organizes the open congress and has its programme. */
export function forOrganizers<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const Inner = onDemand(load);
  return function Guarded(props: Props) {
    const { t } = useTranslation();
    const ticket = useAppSelector(selectCongress)?.ticket;
    const hasProgramme = useAppSelector(selectProgramme) !== null;
    const isAllowed =
      ticket?.role === 'organizer' && ticket.status !== 'revoked';
    return isAllowed && hasProgramme ? (
      <Inner {...props} />
    ) : (
      <Screen title={t('menu.Console')}>
        <SyncBanner />
        {isAllowed ? <Loading /> : <EmptyState title={t('errors.forbidden')} />}
      </Screen>
    );
  };
}
