import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SECOND } from '@congress/core/time/zone';
import { CalendarIcon, SettingsIcon, TicketIcon } from '../../assets/icons';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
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
import { CongressCard } from './CongressCard';

export default function CongressPickerScreen({
  navigation,
}: ScreenProps<'CongressPicker'>) {
  const { t } = useTranslation();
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
  ) : profile?.canCreateCongress ? (
    <EmptyState
      icon={CalendarIcon}
      title={t('picker.firstCongress')}
      message={t('picker.firstCongressHint')}
    />
  ) : (
    <EmptyState
      testID="no-congress"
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
      {congresses.map(congress => (
        <CongressCard
          key={congress.id}
          congress={congress}
          isOpen={congress.id === current?.id}
          onPress={() =>
            congress.id === current?.id
              ? navigation.goBack()
              : dispatch(openCongress(congress.id))
          }
        />
      ))}
      {profile?.canCreateCongress && (
        <Button
          kind={congresses.length === 0 ? 'primary' : 'secondary'}
          testID="create-congress"
          label={t('picker.create')}
          onPress={() => navigation.navigate('CreateCongress')}
        />
      )}
    </Screen>
  );
}
