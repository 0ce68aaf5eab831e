import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';
import type { Person } from '@congress/core/contract/people';
import { PeopleIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { api } from '../../shared/redux/appStore';
import { usePeopleAction, PEOPLE_KEY } from '../../shared/utils/usePeople';

function BlockedPerson({ person }: { person: Person }) {
  const { t } = useTranslation();
  const action = usePeopleAction(person.id);
  return (
    <Card>
      <AppText weight="medium">{person.name}</AppText>
      <Failure error={action.error} />
      <Button
        kind="secondary"
        label={t('people.unblock')}
        busy={action.isPending}
        onPress={() => action.mutate('unblockPerson')}
      />
    </Card>
  );
}

export default function BlockedScreen() {
  const { t } = useTranslation();
  const blocks = useQuery({
    queryKey: [PEOPLE_KEY, 'blocks'],
    queryFn: () => api.call('listBlocks'),
  });
  return (
    <Screen scroll title={t('people.blocked')}>
      <QueryState query={blocks}>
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
