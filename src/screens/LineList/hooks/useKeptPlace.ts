import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import type { Line } from '../../../types/library';

interface KeptPlace extends Pick<FlashListProps<Line>, 'initialScrollIndex' | 'onScroll'> {
  key: string;
  ref: RefObject<FlashListRef<Line> | null>;
}

/** Whether the middle of a row is on screen. */
function isInView(list: FlashListRef<Line> | null, index: number): boolean {
  const row = list?.getLayout(index);
  if (!list || !row) return false;
  const middle = list.getFirstItemOffset() + row.y + row.height / 2 - list.getAbsoluteLastScrollOffset();
  return middle >= 0 && middle <= list.getWindowSize().height;
}

/**
 * Props that keep a list at its top row when `layout` changes, and bring it to the line that Practice left
 * off at. Rows out of view keep their old heights, so the list is started afresh at that row, not scrolled.
 */
export function useKeptPlace(layout: string, latestIndex: number): KeptPlace {
  const ref = useRef<FlashListRef<Line>>(null);
  const focused = useIsFocused();
  const [topIndex, setTopIndex] = useState(latestIndex);
  const [start, setStart] = useState({ layout, index: latestIndex, count: 0 });
  if (layout !== start.layout) setStart({ layout, index: topIndex, count: start.count + 1 });

  const followedIndex = useRef(latestIndex);
  useEffect(() => {
    if (!focused || latestIndex === followedIndex.current) return;
    const frame = requestAnimationFrame(() => {
      followedIndex.current = latestIndex;
      if (latestIndex < 0 || isInView(ref.current, latestIndex)) return;
      setTopIndex(latestIndex);
      setStart((before) => ({ ...before, index: latestIndex, count: before.count + 1 }));
    });
    return () => cancelAnimationFrame(frame);
  }, [focused, latestIndex]);

  return {
    ref,
    key: `start ${start.count}`,
    initialScrollIndex: start.index > 0 ? start.index : undefined,
    onScroll() {
      const first = ref.current?.getFirstVisibleIndex() ?? 0;
      setTopIndex(first === 0 || isInView(ref.current, first) ? first : first + 1);
    },
  };
}
