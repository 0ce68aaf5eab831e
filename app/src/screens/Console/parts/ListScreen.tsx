import AddIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { spacing } from '../../../styles/spacing';
import { useMatches, type Row } from './useMatches';

interface Props<Item> {
  title: string;
  rows: Item[];
  /** What to do while there are no rows. */
  empty: string;
  onOpen(row: Item): void;
  onAdd?(): void;
}

export function SearchedList<Item extends Row>({
  title,
  rows,
  empty,
  onOpen,
  onAdd,
  query,
  onQuery,
  onEndReached,
  children,
}: Props<Item> & {
  query: string;
  onQuery(query: string): void;
  onEndReached?(): void;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      action={
        onAdd && (
          <IconButton
            testID="add"
            icon={AddIcon}
            label={t('console.add')}
            onPress={onAdd}
          />
        )
      }
    >
      <SearchField
        testID="console-search"
        label={t('console.search')}
        value={query}
        onChangeText={onQuery}
        style={styles.search}
      />
      {children ?? (
        <FlashList
          data={rows}
          keyExtractor={row => row.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          onEndReached={onEndReached}
          renderItem={({ item }) => (
            <ListRow
              testID="console-row"
              label={item.label}
              detail={item.detail}
              onPress={() => onOpen(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyState title={query ? t('console.noMatch') : empty} />
          }
        />
      )}
    </Screen>
  );
}

/** A list that is whole on the device, and searched there. */
export function ListScreen<Item extends Row>(props: Props<Item>) {
  const [query, setQuery] = useState('');
  return (
    <SearchedList
      {...props}
      rows={useMatches(props.rows, query)}
      query={query}
      onQuery={setQuery}
    />
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
