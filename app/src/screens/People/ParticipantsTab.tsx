import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, keepPreviousData } from '@tanstack/react-query';
import { ROLES, type Role } from '@congress/core/people';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { PeopleIcon } from '../../assets/icons';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { SearchField } from '../../components/SearchField';
import { api } from '../../shared/redux/appStore';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { useConnections, PEOPLE_KEY } from '../../shared/utils/usePeople';
import { spacing } from '../../styles/spacing';
import { PersonRow } from './PersonRow';

export default function ParticipantsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const congressId = useAppSelector(selectOpenCongressId);
  const [q, setQ] = useState('');
  const [role, setRole] = useState<Role>();
  const search = useInfiniteQuery({
    queryKey: [PEOPLE_KEY, congressId, 'search', q, role],
    queryFn: ({ pageParam: after }) =>
      api.call('searchPeople', { query: { congressId, q, role, after } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
  });
  const requests = useConnections().data?.connections.filter(
    each => each.state === 'received',
  );
  return (
    <>
      <View style={styles.head}>
        <SearchField
          testID="people-search"
          label={t('people.search')}
          value={q}
          onChangeText={setQ}
          maxLength={SOCIAL_LIMITS.searchLength}
        />
      </View>
      <ChipRow>
        {ROLES.map(each => (
          <Chip
            key={each}
            label={t(`roles.${each}`)}
            selected={each === role}
            onPress={() => setRole(each === role ? undefined : each)}
          />
        ))}
      </ChipRow>
      <ListRow
        icon={PeopleIcon}
        label={t('people.connections')}
        right={<Badge count={requests?.length ?? 0} />}
        style={styles.list}
        onPress={() => navigation.navigate('Connections')}
      />
      <QueryState query={search}>
        {({ pages }) => (
          <FlashList
            key={`${role}/${q}`}
            data={pages.flatMap(page => page.people)}
            keyExtractor={person => person.id}
            renderItem={({ item }) => (
              <PersonRow
                person={item}
                right={<Pill label={t(`roles.${item.role}`)} />}
              />
            )}
            onEndReached={() =>
              search.hasNextPage && !search.isFetching && search.fetchNextPage()
            }
            refreshing={false}
            onRefresh={search.refetch}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListFooterComponent={<Failure error={search.error} />}
            ListEmptyComponent={
              <EmptyState
                icon={PeopleIcon}
                title={t('people.none')}
                message={t('people.noneHint')}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
