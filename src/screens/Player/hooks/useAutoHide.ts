import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface AutoHide {
  shown: boolean;
  /** Shows the controls, and starts their time afresh. */
  show(): void;
  hide(): void;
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
    show: () => setWish({ shown: true }),
    hide: () => setWish({ shown: false }),
  };
}
