import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { PersonProfile } from '@congress/core/contract/people';
import { MapIcon, PeopleIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Refused } from '../../network/errors';
import type { ScreenProps } from '../../routes/names';
import { selectProfile } from '../../shared/redux/account';
import { useAppSelector } from '../../shared/redux/hooks';
import { usePerson } from '../../shared/utils/usePeople';
import { spacing } from '../../styles/spacing';
import { PersonActions } from './PersonActions';

function Introduction({ person }: { person: PersonProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, affiliation, role, describedRole, connection, booth } = person;
  return (
    <Card>
      <View style={styles.photo}>
        <PersonAvatar person={person} size={88} />
      </View>
      <AppText role="heading" size={20} weight="bold" center>
        {name}
      </AppText>
      {affiliation ? (
        <AppText color="secondary" center>
          {affiliation}
        </AppText>
      ) : null}
      <View style={styles.pills}>
        <Pill tone="plain" label={t(`roles.${role}`)} />
        {(connection === 'sent' || connection === 'connected') && (
          <Pill label={t(`people.states.${connection}`)} />
        )}
      </View>
      {![role, 'attendee'].includes(describedRole) && (
        <AppText size={14} color="secondary" center>
          {t('people.describedRole', { role: t(`roles.${describedRole}`) })}
        </AppText>
      )}
      {booth && (
        <Button
          kind="plain"
          icon={MapIcon}
          label={t('people.booth', { label: booth.label })}
          onPress={() => navigation.navigate('Floorplan', { pinId: booth.id })}
        />
      )}
    </Card>
  );
}

export default function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const ownId = useAppSelector(selectProfile)?.id;
  const query = usePerson(route.params.id);
  const isGone = query.error instanceof Refused && query.error.status === 404;
  return (
    <Screen scroll title={t('people.profile')}>
      {isGone ? (
        <EmptyState icon={PeopleIcon} title={t('errors.person_unreachable')} />
      ) : (
        <QueryState query={query}>
          {person => (
            <>
              <Introduction person={person} />
              {person.bio ? (
                <Card>
                  <AppText selectable>{person.bio}</AppText>
                </Card>
              ) : null}
              {person.id !== ownId && <PersonActions person={person} />}
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
