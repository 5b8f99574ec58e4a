import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface AutoHide {
  shown: boolean;
  toggle(): void;
  /** Starts the controls' time afresh. It answers false, which leaves the touch to the control beneath. */
  noteTouch(): false;
}

const SHOWN_MS = 4000;

// A browser cannot tell, and always answers yes.
const screenReaderIsOn = async (): Promise<boolean> =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/** Hides the controls a few seconds after their last use, unless they are `needed` or a screen reader is on. */
export function useAutoHide(needed: boolean): AutoHide {
  // A new object at each use, which restarts the timer.
  const [wish, setWish] = useState({ shown: true });

  useEffect(() => {
    if (needed || !wish.shown) return;
    const timer = setTimeout(
      () => void screenReaderIsOn().then((on) => on || setWish({ shown: false })),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [needed, wish]);

  return {
    shown: needed || wish.shown,
    toggle: () => setWish({ shown: !wish.shown }),
    noteTouch() {
      setWish({ shown: true });
      return false;
    },
  };
}
