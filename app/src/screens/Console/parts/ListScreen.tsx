import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { AddIcon, ForwardIcon } from '../../../assets/icons';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SyncBanner } from '../../../components/SyncBanner';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../styles/spacing';
import { useColors } from '../../../styles/theme';
import { useMatches, type Row } from './useMatches';

interface Props<Item> {
  title: string;
  rows: Item[];
  /** What to do while there are no rows. */
  empty: string;
  onOpen(row: Item): void;
  onAdd?(): void;
}

function RowCard({ row, onPress }: { row: Row; onPress(): void }) {
  const colors = useColors();
  return (
    <Touchable testID="console-row" onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <AppText weight="medium">{row.label}</AppText>
          {row.warning ? <Pill tone="danger" label={row.warning} /> : null}
          {row.detail ? (
            <AppText size={14} color="secondary">
              {row.detail}
            </AppText>
          ) : null}
        </View>
        <ForwardIcon size={20} color={colors.secondary} />
      </Card>
    </Touchable>
  );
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
  const list = useRef<FlashListRef<Item>>(null);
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
      <SyncBanner />
      <SearchField
        testID="console-search"
        label={t('console.search')}
        value={query}
        onChangeText={typed => {
          list.current?.scrollToOffset({ offset: 0, animated: false });
          onQuery(typed);
        }}
        style={styles.search}
      />
      {children ?? (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={row => row.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          renderItem={({ item }) => (
            <RowCard row={item} onPress={() => onOpen(item)} />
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
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  row: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  words: { flex: 1, gap: 2 },
});
