import { useState } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useAppDispatch } from '../shared/redux/hooks';
import { syncNow } from '../shared/redux/sync';
import { spacing } from '../styles/spacing';

/** A list of cards that syncs when pulled. Its empty state fills the screen. */
export function SyncedList<Item extends { id: string }>(
  props: FlatListProps<Item>,
) {
  const dispatch = useAppDispatch();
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg, gap: spacing.sm },
});
