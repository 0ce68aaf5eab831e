import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '@congress/core/collections';
import { facultyOf } from '@congress/core/programme/faculty';
import type { Speaker } from '@congress/core/programme/model';
import type { Programme } from '@congress/core/programme/programme';
import { search } from '@congress/core/search/search';
import { PeopleIcon } from '../../assets/icons';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { EmptyState } from '../../components/EmptyState';
import { EntryList, type ListItem } from '../../components/EntryList';
import { Loading } from '../../components/Loading';
import { SearchField } from '../../components/SearchField';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useSearchIndex } from '../../shared/utils/useSearchIndex';
import { spacing } from '../../styles/spacing';

export default function FacultyTab() {
  const programme = useAppSelector(selectProgramme);
  return programme ? <Faculty programme={programme} /> : <AwaitingProgramme />;
}

const asItem = ({ speaker }: { speaker: Speaker }): ListItem => ({
  kind: 'speaker',
  key: speaker.id,
  speaker,
});

function Faculty({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const index = useSearchIndex(programme);
  const [query, setQuery] = useState('');
  const everyone = useMemo(
    () =>
      [...groupBy(facultyOf(programme), entry => entry.initial)].flatMap(
        ([initial, entries]): ListItem[] => [
          { kind: 'heading', key: initial, text: initial },
          ...entries.map(asItem),
        ],
      ),
    [programme],
  );
  const isSearching = query.trim() !== '';
  const items = useMemo(
    () =>
      isSearching
        ? index && search(index, programme, query).people.map(asItem)
        : everyone,
    [index, programme, query, isSearching, everyone],
  );
  return (
    <View style={styles.fill}>
      <SearchField
        testID="faculty-search"
        label={t('faculty.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {!items ? (
        <Loading />
      ) : items.length > 0 ? (
        <EntryList items={items} topOn={query} stickyHeadings />
      ) : (
        <EmptyState
          icon={PeopleIcon}
          title={t(isSearching ? 'programme.nothing' : 'faculty.empty')}
          message={t(
            isSearching ? 'faculty.nothingHelp' : 'programme.emptyHelp',
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
