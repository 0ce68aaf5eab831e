import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findEntry } from '@congress/core/programme/programme';
import { search } from '@congress/core/search/search';
import { termsOf } from '@congress/core/search/words';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { EntryList, type ListItem } from '../../components/EntryList';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useSearchIndex } from '../../shared/utils/useSearchIndex';
import { spacing } from '../../styles/spacing';
import { About } from './About';
import { Clashes } from './Clashes';
import { ShareButton } from './ShareButton';
import { Summary, type EntryProps } from './Summary';

const SEARCHABLE_FROM = 12;

export default function SessionScreen({ route }: ScreenProps<'Session'>) {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  const { id } = route.params;
  const entry = programme && findEntry(programme, id);
  return (
    <Screen
      title={t(entry?.talk ? 'session.talk' : 'session.title')}
      action={entry && <ShareButton programme={programme} {...entry} />}
    >
      {entry ? (
        <Detail key={id} programme={programme} {...entry} />
      ) : programme ? (
        <EmptyState
          title={t('session.missing')}
          message={t('session.missingHelp')}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Detail(entry: EntryProps) {
  const { programme, session, talk } = entry;
  const { t } = useTranslation();
  const index = useSearchIndex(programme);
  const [query, setQuery] = useState('');
  const talks = talk ? undefined : programme.talksBySession.get(session.id);
  const items = useMemo(() => {
    const isSearching = index && query.trim() !== '';
    const terms = isSearching ? termsOf(query) : undefined;
    const shown = isSearching
      ? search(index, programme, query, one => one === session).talks.flatMap(
          hit => hit.talk ?? [],
        )
      : (talks ?? []);
    return shown.map(({ id }): ListItem => ({
      kind: 'entry',
      key: id,
      row: { id, terms, inSession: true, testID: 'talk-row' },
    }));
  }, [programme, session, talks, index, query]);

  return (
    <EntryList
      items={items}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <Summary {...entry} />
          <Clashes programme={programme} id={(talk ?? session).id} />
          <About {...entry} />
          {talks && (
            <AppText role="heading" weight="bold">
              {t('programme.talks', { n: items.length })}
            </AppText>
          )}
          {talks && talks.length >= SEARCHABLE_FROM && (
            <SearchField
              testID="session-search"
              label={t('session.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        talks && <EmptyState title={t('programme.nothing')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
});
