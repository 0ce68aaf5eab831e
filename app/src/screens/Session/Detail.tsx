import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { talksThatWouldClash } from '@congress/core/agenda/planning';
import type { Talk } from '@congress/core/programme/model';
import { search } from '@congress/core/search/search';
import { termsOf } from '@congress/core/search/words';
import { SearchIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { EntryList, type ListItem } from '../../components/EntryList';
import { Heading } from '../../components/Heading';
import { Loading } from '../../components/Loading';
import { SearchField } from '../../components/SearchField';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppSelector } from '../../shared/redux/hooks';
import { useAfterPaint } from '../../shared/utils/useAfterPaint';
import { useSearchIndex } from '../../shared/utils/useSearchIndex';
import { spacing } from '../../styles/spacing';
import { About } from './About';
import { Summary, type EntryProps } from './Summary';

const SEARCHABLE_FROM = 12;
const NO_ITEMS: ListItem[] = [];
const NO_TALKS: Talk[] = [];

/** A session with its talks, or one talk. While the user searches, only the matches show. */
export function Detail(entry: EntryProps) {
  const { programme, session, talk } = entry;
  const { t } = useTranslation();
  const index = useSearchIndex(programme);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const talks = (!talk && programme.talksBySession.get(session.id)) || NO_TALKS;
  const wouldClash = useAppSelector(
    state => talksThatWouldClash(session, talks, selectAgenda(state)),
    shallowEqual,
  );

  const items = useMemo(() => {
    const terms = isSearching ? termsOf(query) : undefined;
    const hits =
      terms && index && search(index, programme, query, one => one === session);
    const shown = terms
      ? (hits?.talks.flatMap(hit => hit.talk ?? []) ?? [])
      : talks;
    return shown.map(({ id }): ListItem => {
      const note = wouldClash.includes(id) ? t('agenda.wouldClash') : undefined;
      const row = { id, terms, note, inSession: true, testID: 'talk-row' };
      return { kind: 'entry', key: id, row };
    });
  }, [programme, session, talks, index, query, isSearching, wouldClash, t]);

  // The summary is painted first, and the talks under it a frame later.
  const showsTalks = useAfterPaint(true, false);
  const nothing = index ? (
    <EmptyState
      icon={SearchIcon}
      title={t('programme.nothing')}
      message={t('session.nothingHelp')}
    />
  ) : (
    <Loading />
  );
  return (
    <>
      {talks.length >= SEARCHABLE_FROM && (
        <SearchField
          testID="session-search"
          label={t('session.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <EntryList
        items={showsTalks ? items : NO_ITEMS}
        topOn={query}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSearching && <Summary {...entry} />}
            {!isSearching && <About {...entry} />}
            {items.length > 0 && (
              <Heading>
                {t(
                  session.type === 'poster'
                    ? 'session.posters'
                    : 'session.talks',
                  { n: items.length },
                )}
              </Heading>
            )}
          </View>
        }
        ListEmptyComponent={isSearching ? nothing : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  header: { padding: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
});
