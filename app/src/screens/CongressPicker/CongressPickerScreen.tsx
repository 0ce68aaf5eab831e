import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SECOND } from '@congress/core/time/zone';
import { ForwardIcon, SettingsIcon, TicketIcon } from '../../assets/icons';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import { selectProfile } from '../../shared/redux/account';
import {
  openCongress,
  refreshCongresses,
  selectCongress,
  selectCongresses,
} from '../../shared/redux/congresses';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { useFormat } from '../../shared/utils/useFormat';
import { useColors } from '../../styles/theme';

export default function CongressPickerScreen({
  navigation,
}: ScreenProps<'CongressPicker'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const congresses = useAppSelector(selectCongresses);
  const current = useAppSelector(selectCongress);
  const refresh = useQuery({
    queryKey: ['congresses', profile?.id],
    queryFn: () => dispatch(refreshCongresses()).then(() => true),
    refetchInterval: 30 * SECOND,
    staleTime: 0,
  });
  const nothingYet = refresh.isPending ? (
    <Loading />
  ) : (
    <EmptyState
      icon={TicketIcon}
      title={t('picker.empty')}
      message={t('picker.emptyHint', { email: profile?.email })}
      action={{ label: t('picker.check'), onPress: () => refresh.refetch() }}
    />
  );
  return (
    <Screen
      scroll
      title={t('picker.title')}
      action={
        <IconButton
          icon={SettingsIcon}
          label={t('menu.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Failure error={refresh.error} />
      {congresses.length === 0 && nothingYet}
      {congresses.map(({ id, name, startDate, endDate, ticket }) => (
        <Card key={id}>
          <ListRow
            testID="congress-row"
            label={name}
            detail={`${format.date(startDate)} – ${format.date(endDate)}`}
            right={<ForwardIcon color={colors.accent} />}
            onPress={() =>
              id === current?.id
                ? navigation.goBack()
                : dispatch(openCongress(id))
            }
          />
          {ticket.status === 'revoked' ? (
            <Pill tone="danger" label={t('errors.ticket_revoked')} />
          ) : (
            <Pill label={t(`roles.${ticket.role}`)} />
          )}
        </Card>
      ))}
      {profile?.canCreateCongress && (
        <Button
          kind="secondary"
          testID="create-congress"
          label={t('picker.create')}
          onPress={() => navigation.navigate('CreateCongress')}
        />
      )}
    </Screen>
  );
}
