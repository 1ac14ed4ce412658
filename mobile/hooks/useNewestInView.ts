import { useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** How far from the end a list may be scrolled and still count as being there. */
const SLACK = 48;

export interface NewestInView<Item> {
  /** Whether the list is at its newest item, where it also stays as more arrive. */
  atNewest: boolean;
  /** Whether an item has arrived since the list left there. */
  missed: boolean;
  showNewest: () => void;
  /** Spread into the list. */
  list: Omit<FlatListProps<Item>, 'data' | 'renderItem' | 'ListHeaderComponent'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
}

/**
 * For a list whose newest item, made at `newestAt`, is at the bottom. An inverted list opens there;
 * any other opens at its top.
 */
export function useNewestInView<Item>(
  newestAt: number | undefined,
  { inverted = false } = {},
): NewestInView<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const extent = useRef({ offset: 0, window: 0, content: 0 });
  const [atNewest, setAtNewest] = useState(inverted);
  const [seenAt, setSeenAt] = useState(newestAt);
  if (seenAt !== newestAt && (atNewest || seenAt === undefined)) setSeenAt(newestAt);

  function showNewest(): void {
    setAtNewest(true);
    ref.current?.scrollToOffset({ offset: inverted ? 0 : extent.current.content, animated: false });
  }

  function resize(change: { window: number } | { content: number }): void {
    const { window, content } = Object.assign(extent.current, change);
    if (atNewest || (content > 0 && content <= window + 1)) showNewest();
  }

  return {
    atNewest,
    missed: (newestAt ?? 0) > (seenAt ?? Infinity),
    showNewest,
    list: {
      ref,
      inverted,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => resize({ window: nativeEvent.layout.height }),
      onContentSizeChange: (_, content) => resize({ content }),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const { y } = contentOffset;
        const distance = inverted ? y : contentSize.height - layoutMeasurement.height - y;
        // A list that has grown is also far from its end, so only a move away counts as leaving.
        const leaving = inverted ? y > extent.current.offset : y < extent.current.offset;
        extent.current.offset = y;
        if (distance <= SLACK) setAtNewest(true);
        else if (leaving) setAtNewest(false);
      },
      // An inverted list grows at its start, which would push along what is being read.
      maintainVisibleContentPosition: inverted && !atNewest ? { minIndexForVisible: 0 } : undefined,
    },
  };
}
