import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@congress/core/contract/people';
import { PeopleIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useBlocked, usePeopleAction } from '../../shared/utils/usePeople';
import { spacing } from '../../styles/spacing';

function BlockedPerson({ person }: { person: Person }) {
  const { t } = useTranslation();
  const action = usePeopleAction(person.id);
  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={person.name} />
        <AppText weight="medium" style={styles.name}>
          {person.name}
        </AppText>
        <Button
          kind="secondary"
          label={t('people.unblock')}
          busy={action.isPending}
          style={styles.button}
          onPress={() => action.mutate('unblockPerson')}
        />
      </View>
      <Failure error={action.error} />
    </Card>
  );
}

export default function BlockedScreen() {
  const { t } = useTranslation();
  const query = useBlocked();
  return (
    <Screen scroll title={t('people.blocked')}>
      <QueryState query={query}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState
              icon={PeopleIcon}
              title={t('people.noBlocked')}
              message={t('people.noBlockedHint')}
            />
          ) : (
            people.map(person => (
              <BlockedPerson key={person.id} person={person} />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  button: { maxWidth: '100%', marginLeft: 'auto' },
  name: { flex: 1, minWidth: '40%' },
});
