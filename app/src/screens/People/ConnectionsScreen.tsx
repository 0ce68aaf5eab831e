import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConnectionState, Person } from '@congress/core/contract/people';
import { PeopleIcon } from '../../assets/icons';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useConnections } from '../../shared/utils/usePeople';
import { ConnectionAnswer } from './ConnectionAnswer';
import { PersonRow } from './PersonRow';

const SECTIONS = ['received', 'connected', 'sent'] as const;

function Section({
  state,
  people,
}: {
  state: Exclude<ConnectionState, 'none'>;
  people: Person[];
}) {
  const { t } = useTranslation();
  return people.length === 0 ? null : (
    <Card testID={`connections-${state}`}>
      <Heading>{t(`people.states.${state}`)}</Heading>
      {people.map(person => (
        <View key={person.id}>
          <PersonRow person={person} />
          {state === 'received' && <ConnectionAnswer personId={person.id} />}
        </View>
      ))}
    </Card>
  );
}

export default function ConnectionsScreen() {
  const { t } = useTranslation();
  const query = useConnections();
  return (
    <Screen scroll title={t('people.connections')}>
      <QueryState query={query}>
        {({ connections }) =>
          connections.length === 0 ? (
            <EmptyState
              icon={PeopleIcon}
              title={t('people.noConnections')}
              message={t('people.noConnectionsHint')}
            />
          ) : (
            SECTIONS.map(state => (
              <Section
                key={state}
                state={state}
                people={connections
                  .filter(each => each.state === state)
                  .map(each => each.person)}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
