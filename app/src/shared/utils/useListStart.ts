import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface Content<Item> {
  items: readonly Item[];
  /** The list returns to its top when this text changes. */
  topOn: string;
}

/**
 * The content that a list should draw. A scrolled list keeps the old one until it is back at its
 * top, within the same frame, so that no new row is filled at the old place.
 */
export function useListStart<Item>(content: Content<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [isScrolled, setScrolled] = useState(false);
  const [last, setLast] = useState(content);
  const isLeaving = isScrolled && last.topOn !== content.topOn;
  if (
    !isLeaving &&
    (last.topOn !== content.topOn || last.items !== content.items)
  ) {
    setLast(content);
  }
  useLayoutEffect(() => {
    if (isLeaving) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
      setScrolled(false);
    }
  }, [isLeaving]);
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setScrolled(nativeEvent.contentOffset.y > 0);
  return { ...last, list, isScrolled, onScroll };
}
