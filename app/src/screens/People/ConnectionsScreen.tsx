import { useTranslation } from 'react-i18next';
import { PeopleIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useConnections } from '../../shared/utils/usePeople';
import { ConnectionAnswer } from './ConnectionAnswer';
import { PersonRow } from './PersonRow';

const SECTIONS = ['received', 'connected', 'sent'] as const;

export default function ConnectionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('people.connections')}>
      <QueryState query={useConnections()}>
        {({ connections }) =>
          connections.length === 0 ? (
            <EmptyState
              icon={PeopleIcon}
              title={t('people.noConnections')}
              message={t('people.noConnectionsHint')}
            />
          ) : (
            SECTIONS.flatMap(state =>
              connections
                .filter(each => each.state === state)
                .map(({ person }) => (
                  <Card key={person.id}>
                    <AppText size={14} color="secondary">
                      {t(`people.states.${state}`)}
                    </AppText>
                    <PersonRow person={person} />
                    {state === 'received' && (
                      <ConnectionAnswer personId={person.id} />
                    )}
                  </Card>
                )),
            )
          )
        }
      </QueryState>
    </Screen>
  );
}
