import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { PersonProfile } from '@congress/core/contract/people';
import { ChatIcon, PeopleIcon, MeetingIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { PersonAvatar } from '../../components/PersonAvatar';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { confirm } from '../../components/confirm';
import type { ScreenProps } from '../../routes/names';
import { selectProfile } from '../../shared/redux/account';
import { useAppSelector } from '../../shared/redux/hooks';
import { usePerson, usePeopleAction } from '../../shared/utils/usePeople';
import { spacing } from '../../styles/spacing';
import { ConnectionAnswer } from './ConnectionAnswer';

function Actions({ person }: { person: PersonProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: personId, name, connection, blocked } = person;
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
      <Failure error={action.error} />
      {connection !== 'none' && (
        <Banner message={t(`people.states.${connection}`)} />
      )}
      {connection === 'received' && <ConnectionAnswer personId={personId} />}
      {person.canMessage && (
        <Button
          icon={ChatIcon}
          label={t('people.message')}
          onPress={() => navigation.navigate('Conversation', { personId })}
        />
      )}
      {person.canRequest && (
        <Button
          kind="secondary"
          icon={MeetingIcon}
          label={t('meetings.request')}
          onPress={() => navigation.navigate('MeetingRequest', { personId })}
        />
      )}
      {person.canRequest && connection === 'none' && (
        <Button
          kind="secondary"
          icon={PeopleIcon}
          label={t('people.connect')}
          disabled={action.isPending}
          onPress={() => action.mutate('requestConnection')}
        />
      )}
      <Button
        kind="danger"
        label={t(blocked ? 'people.unblock' : 'people.block')}
        disabled={action.isPending}
        onPress={blocked ? () => action.mutate('unblockPerson') : block}
      />
    </>
  );
}

export default function PersonScreen({
  route,
  navigation,
}: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const ownId = useAppSelector(selectProfile)?.id;
  return (
    <Screen scroll title={t('people.profile')}>
      <QueryState query={usePerson(route.params.id)}>
        {person => (
          <>
            <Card style={styles.card}>
              <PersonAvatar person={person} size={88} />
              <AppText role="heading" size={20} weight="bold" center>
                {person.name}
              </AppText>
              <AppText color="secondary" center>
                {[person.affiliation, t(`roles.${person.role}`)]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
              {![person.role, 'attendee'].includes(person.describedRole) && (
                <AppText size={14} color="secondary" center>
                  {t('people.describedRole', {
                    role: t(`roles.${person.describedRole}`),
                  })}
                </AppText>
              )}
              {person.bio ? <AppText selectable>{person.bio}</AppText> : null}
              {person.booth && (
                <Button
                  kind="plain"
                  label={t('people.booth', { label: person.booth.label })}
                  onPress={() =>
                    navigation.navigate('Floorplan', {
                      pinId: person.booth?.id,
                    })
                  }
                />
              )}
            </Card>
            {person.id !== ownId && <Actions person={person} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
});
