import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Dimensions } from 'react-native';

/** The top row of one mounted list. */
export interface TopRow<Row> {
  index(): number;
  /** Whether the middle of a row is on screen. */
  isInView(index: number): boolean;
  props: Pick<FlashListProps<Row>, 'initialScrollIndex' | 'onScroll' | 'onCommitLayoutEffect'> & {
    ref: Ref<FlashListRef<Row>>;
  };
}

/** Scroll views round their offsets to pixels. */
const isSameOffset = (a: number, b: number): boolean => Math.abs(a - b) <= 1;

/**
 * Holds a list at `startIndex` until the learner scrolls, and from then on notes its top row. FlashList places
 * rows by estimate and moves them as it measures, with no scroll event, so both are done after every layout too.
 */
export function followTopRow<Row>(startIndex: number): TopRow<Row> {
  const { width } = Dimensions.get('window');
  let list: FlashListRef<Row> | null = null;
  let topIndex = startIndex;
  let isHeld = startIndex > 0;
  /** Every offset that the start row has had. A scroll to one is ours, however late its event comes. */
  const heldOffsets = new Set<number>();

  function isInView(index: number): boolean {
    const row = list?.getLayout(index);
    if (!list || !row) return false;
    const middle = list.getFirstItemOffset() + row.y + row.height / 2 - list.getAbsoluteLastScrollOffset();
    return middle >= 0 && middle <= list.getWindowSize().height;
  }

  function update(): void {
    const row = list?.getLayout(topIndex);
    // A rotation moves the rows before it replaces the list.
    if (!list || !row || Dimensions.get('window').width !== width) return;
    if (isHeld) {
      const offset = list.getFirstItemOffset() + row.y;
      heldOffsets.add(offset);
      if (!isSameOffset(offset, list.getAbsoluteLastScrollOffset()))
        list.scrollToOffset({ offset, animated: false });
    } else {
      const first = list.getFirstVisibleIndex();
      topIndex = first === 0 || isInView(first) ? first : first + 1;
    }
  }

  return {
    index: () => topIndex,
    isInView,
    props: {
      ref: (mounted) => void (list = mounted),
      initialScrollIndex: isHeld ? startIndex : undefined,
      onCommitLayoutEffect: update,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const end = contentSize.height - layoutMeasurement.height;
        isHeld &&= [...heldOffsets].some((held) => isSameOffset(Math.min(held, end), contentOffset.y));
        update();
      },
    },
  };
}
