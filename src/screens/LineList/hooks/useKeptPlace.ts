import { useNavigationState } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';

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
export function useKeptPlace(lines: Line[], lastLineId: string | null, layout: string): KeptPlace {
  const ref = useRef<FlashListRef<Line>>(null);
  const lastIndex = useMemo(() => lines.findIndex(({ id }) => id === lastLineId), [lines, lastLineId]);
  const topIndex = useRef(lastIndex);
  const [start, setStart] = useState({ layout, index: lastIndex, count: 0 });

  const startAt = useEffectEvent((index: number) => {
    topIndex.current = index;
    setStart({ layout, index, count: start.count + 1 });
  });

  useLayoutEffect(() => {
    if (layout !== start.layout) startAt(topIndex.current);
  }, [layout, start.layout]);

  const practising = useNavigationState(({ routes, index }) => routes[index].name === 'Practice');
  const hasPractised = useRef(false);
  useEffect(() => {
    if (practising) hasPractised.current = true;
    if (practising || !hasPractised.current) return;
    const frame = requestAnimationFrame(() => {
      hasPractised.current = false;
      if (!isInView(ref.current, lastIndex)) startAt(lastIndex);
    });
    return () => cancelAnimationFrame(frame);
  }, [practising, lastIndex]);

  const firstIndex = Math.min(start.index, lines.length - 1);
  return {
    ref,
    key: `start ${start.count}`,
    initialScrollIndex: firstIndex > 0 ? firstIndex : undefined,
    onScroll() {
      const first = ref.current?.getFirstVisibleIndex() ?? 0;
      topIndex.current = first === 0 || isInView(ref.current, first) ? first : first + 1;
    },
  };
}
