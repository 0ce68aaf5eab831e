import { useState } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectSync, syncNow } from '../shared/redux/sync';
import { spacing } from '../styles/spacing';
import { Loading } from './Loading';
import { NotificationOffer } from './NotificationOffer';

interface Props<Item> extends FlatListProps<Item> {
  /** False until the first sync has brought the list. Before that, empty means nothing. */
  isKnown: boolean;
}

/** A list of news cards that syncs when pulled. Its empty state fills the screen. */
export function SyncedList<Item extends { id: string }>({
  isKnown,
  ListEmptyComponent,
  ...props
}: Props<Item>) {
  const dispatch = useAppDispatch();
  const isSyncing = useAppSelector(state => selectSync(state).running);
  const [isRefreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }
  return (
    <FlatList
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.list}
      ListHeaderComponent={NotificationOffer}
      ListEmptyComponent={isKnown || !isSyncing ? ListEmptyComponent : Loading}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
});
