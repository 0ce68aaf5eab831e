import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { ROLES, type Role } from '@congress/core/people';
import { SOCIAL_LIMITS } from '@congress/core/social/limits';
import { ForwardIcon, PeopleIcon } from '../../assets/icons';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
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

function Results({ q, role }: { q: string; role: Role | undefined }) {
  const { t } = useTranslation();
  const search = usePeopleSearch(q, role);
  const people = search.data?.pages.flatMap(page => page.people) ?? [];
  if (people.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <QueryState query={search}>
          {() => (
            <EmptyState
              icon={PeopleIcon}
              title={t('people.none')}
              message={t('people.noneHint')}
            />
          )}
        </QueryState>
      </ScrollView>
    );
  }
  const retry = () =>
    search.isFetchNextPageError ? search.fetchNextPage() : search.refetch();
  return (
    <FlashList
      key={`${role}/${q}`}
      data={people}
      keyExtractor={person => person.id}
      renderItem={({ item }) => <PersonRow person={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() =>
        search.hasNextPage && !search.isFetching && search.fetchNextPage()
      }
      onEndReachedThreshold={1}
      refreshing={false}
      onRefresh={search.refetch}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.inset}
      ListFooterComponent={
        search.isFetchingNextPage ? (
          <Loading />
        ) : search.error ? (
          <Banner
            inset
            tone="danger"
            message={describeError(t, search.error)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : null
      }
    />
  );
}

export default function ParticipantsTab() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [role, setRole] = useState<Role>();
  return (
    <>
      <View style={[styles.inset, styles.head]}>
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
      <ConnectionsRow />
      <Results q={q} role={role} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
  fill: { flexGrow: 1 },
});
