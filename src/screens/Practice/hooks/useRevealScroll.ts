import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface RevealScroll {
  /** Props for the scroll view that holds the target. */
  scroller: { ref: RefObject<ScrollView | null>; onLayout(event: LayoutChangeEvent): void };
  onTargetLayout(event: LayoutChangeEvent): void;
}

/** Enough for the score, a row of words and a hint. */
const REVEALED_HEIGHT = 260;

/** Scrolls just far enough to show the start of a target whenever `subject` changes; to the top for null. */
export function useRevealScroll(subject: string | null): RevealScroll {
  const scroller = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [targetTop, setTargetTop] = useState(0);

  useEffect(() => {
    const y = subject === null ? 0 : Math.max(0, targetTop - Math.max(0, viewHeight - REVEALED_HEIGHT));
    // The target has its full height only on the next frame.
    const frame = requestAnimationFrame(() => scroller.current?.scrollTo({ y }));
    return () => cancelAnimationFrame(frame);
  }, [subject, targetTop, viewHeight]);

  return {
    scroller: { ref: scroller, onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height) },
    onTargetLayout: ({ nativeEvent }) => setTargetTop(nativeEvent.layout.y),
  };
}
