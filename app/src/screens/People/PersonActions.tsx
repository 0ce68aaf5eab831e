import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import type { PersonProfile } from '@congress/core/contract/people';
import { ChatIcon, MeetingIcon, PeopleIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { confirm } from '../../components/confirm';
import { usePeopleAction } from '../../shared/utils/usePeople';
import { ConnectionAnswer } from './ConnectionAnswer';

export function PersonActions({ person }: { person: PersonProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: personId, name, connection, blocked, canRequest } = person;
  const action = usePeopleAction(personId);
  async function block() {
    const question = {
      title: t('people.blockQuestion', { name }),
      message: t('people.blockHint'),
      confirmLabel: t('people.block'),
      destructive: true,
    };
    if (await confirm(question)) {
      action.mutate('blockPerson');
    }
  }
  return (
    <>
      {connection === 'received' && (
        <Card>
          <AppText weight="medium">{t('people.states.received')}</AppText>
          <ConnectionAnswer personId={personId} />
        </Card>
      )}
      {!canRequest && (
        <AppText size={14} color="secondary" center>
          {t(blocked ? 'people.blockedByYou' : 'people.notListed')}
        </AppText>
      )}
      {person.canMessage && (
        <Button
          kind={connection === 'received' ? 'secondary' : 'primary'}
          icon={ChatIcon}
          label={t('people.message')}
          onPress={() =>
            navigation.navigate('Conversation', { personId }, { pop: true })
          }
        />
      )}
      {canRequest && (
        <Button
          kind="secondary"
          icon={MeetingIcon}
          label={t('meetings.request')}
          onPress={() => navigation.navigate('MeetingRequest', { personId })}
        />
      )}
      {canRequest && connection === 'none' && (
        <Button
          kind="secondary"
          icon={PeopleIcon}
          label={t('people.connect')}
          disabled={action.isPending}
          onPress={() => action.mutate('requestConnection')}
        />
      )}
      <Failure error={action.error} />
      <Button
        kind={blocked ? 'secondary' : 'plain'}
        label={t(blocked ? 'people.unblock' : 'people.block')}
        disabled={action.isPending}
        onPress={blocked ? () => action.mutate('unblockPerson') : block}
      />
    </>
  );
}
