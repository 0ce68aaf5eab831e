import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Person } from '@congress/core/contract/people';
import { ROLES, type Role } from '@congress/core/people';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { ForwardIcon, PeopleIcon } from '../../assets/icons';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { QueryState } from '../../components/QueryState';
import { SearchField } from '../../components/SearchField';
import { describeError } from '../../shared/utils/describeError';
import { useConnections, usePeopleSearch } from '../../shared/utils/usePeople';
import { spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';
import { PersonRow } from './PersonRow';

const renderPerson = ({ item }: { item: Person }) => (
  <Card style={styles.person}>
    <PersonRow person={item} />
  </Card>
);

function ConnectionsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const requests = useConnections().data?.connections.filter(
    each => each.state === 'received',
  );
  return (
    <ListRow
      testID="connections"
      icon={PeopleIcon}
      label={t('people.connections')}
      right={
        <>
          <Badge count={requests?.length ?? 0} />
          <ForwardIcon size={20} color={colors.secondary} />
        </>
      }
      style={styles.inset}
      onPress={() => navigation.navigate('Connections')}
    />
  );
}

function Footer({ search }: { search: ReturnType<typeof usePeopleSearch> }) {
  const { t } = useTranslation();
  if (search.isFetchingNextPage) {
    return <Loading />;
  }
  const retry = () =>
    search.isFetchNextPageError ? search.fetchNextPage() : search.refetch();
  return search.error && search.data ? (
    <Banner
      tone="danger"
      message={describeError(t, search.error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  ) : null;
}

export default function ParticipantsTab() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [role, setRole] = useState<Role>();
  const search = usePeopleSearch(q, role);
  const list = useRef<FlatList>(null);
  function type(text: string) {
    setQ(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  return (
    <>
      <View style={[styles.inset, styles.head]}>
        <SearchField
          testID="people-search"
          label={t('people.search')}
          value={q}
          onChangeText={type}
          maxLength={SOCIAL_LIMITS.searchLength}
        />
      </View>
      <FlatList
        ref={list}
        data={search.data?.pages.flatMap(page => page.people)}
        renderItem={renderPerson}
        windowSize={5}
        onEndReached={() =>
          search.hasNextPage &&
          !search.isFetching &&
          !search.isError &&
          search.fetchNextPage()
        }
        refreshing={false}
        onRefresh={search.refetch}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
        // These scroll away, or large text would leave the people no room.
        ListHeaderComponent={
          <>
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
            <ConnectionsRow />
          </>
        }
        ListFooterComponent={<Footer search={search} />}
        ListEmptyComponent={
          <QueryState query={search}>
            {() => (
              <EmptyState
                icon={PeopleIcon}
                title={t('people.none')}
                message={t('people.noneHint')}
              />
            )}
          </QueryState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  person: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  fill: { flexGrow: 1 },
});
