import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ComponentProps } from 'react';
import { Platform, View } from 'react-native';
import type { Speaker } from '@congress/core/programme/model';
import { useListStart } from '../shared/utils/useListStart';
import { useSettled } from '../shared/utils/useSettled';
import { spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { EntryRow } from './EntryRow';
import { SpeakerRow } from './SpeakerRow';

export type ListItem = { key: string } & (
  | { kind: 'heading'; text: string }
  | { kind: 'entry'; row: ComponentProps<typeof EntryRow> }
  | { kind: 'speaker'; speaker: Speaker }
  | { kind: 'action'; label: string; onPress(): void }
);

function Item({ item }: { item: ListItem }) {
  const styles = useStyles();
  if (item.kind === 'heading') {
    return (
      <AppText role="heading" size={14} weight="bold" style={styles.heading}>
        {item.text}
      </AppText>
    );
  }
  if (item.kind === 'entry') {
    return <EntryRow {...item.row} style={styles.item} />;
  }
  return (
    <View style={styles.item}>
      {item.kind === 'speaker' && <SpeakerRow speaker={item.speaker} />}
      {item.kind === 'action' && (
        <Button kind="plain" label={item.label} onPress={item.onPress} />
      )}
    </View>
  );
}

/** How far beyond the screen rows are drawn, once those on it are painted. */
const DRAW_DISTANCE = 250;
/** Each batch costs a layout pass, and FlashList starts with two rows. */
const FIRST_BATCH = { initialDrawBatchSize: 8 };
// A browser would also take the list's return to its top for a drag.
const ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';
const STICKY = { useNativeDriver: Platform.OS !== 'web' };
const renderItem = ({ item }: { item: ListItem }) => <Item item={item} />;
const kindOf = (item: ListItem) => item.kind;

type Props = Partial<FlashListProps<ListItem>> & {
  items: readonly ListItem[];
  stickyHeadings?: boolean;
  /** The list returns to its top when this text changes. */
  topOn?: string;
};

/** A virtualised list of sessions, talks and people under headings. */
export function EntryList({
  items: newItems,
  topOn: newTop = '',
  stickyHeadings,
  ...props
}: Props) {
  const { items, topOn, list, isScrolled, onScroll } = useListStart({
    items: newItems,
    topOn: newTop,
  });
  const isSettled = useSettled(topOn);
  const sticky = useMemo(
    () =>
      stickyHeadings
        ? items.flatMap((item, index) => (item.kind === 'heading' ? index : []))
        : undefined,
    [items, stickyHeadings],
  );
  return (
    <FlashList
      ref={list}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={ON_DRAG}
      stickyHeaderIndices={sticky}
      stickyHeaderConfig={STICKY}
      drawDistance={isSettled || isScrolled ? DRAW_DISTANCE : 0}
      // Rows are still reused as others leave; spare ones would be refilled with each new content.
      maxItemsInRecyclePool={0}
      overrideProps={FIRST_BATCH}
      {...props}
      data={items}
      renderItem={renderItem}
      // FlashList holds its first visible key in place, which is right only within one content.
      keyExtractor={item => topOn + item.key}
      getItemType={kindOf}
    />
  );
}

const useStyles = makeStyles(colors => ({
  heading: {
    backgroundColor: colors.page,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  item: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}));
