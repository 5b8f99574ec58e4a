import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface Tap {
  control: string;
  x: number;
  y: number;
  atMs: number;
}

interface TapJudge {
  counts(tap: Tap, repeatable: boolean): boolean;
  controlGone(control: string): void;
}

/** Phones count about 300 ms as a double tap, and desktops up to 500. */
const DOUBLE_TAP_MS = 450;
/** How far a thumb strays between two taps. The middle of the next control is at least 44 away. */
const DOUBLE_TAP_REACH = 32;

const isRecent = ({ atMs }: Tap): boolean => performance.now() - atMs < DOUBLE_TAP_MS;
const areClose = (a: Tap, b: Tap): boolean => Math.hypot(a.x - b.x, a.y - b.y) < DOUBLE_TAP_REACH;

function createTapJudge(shield: (tap: Tap) => void): TapJudge {
  let last: Tap | undefined;
  return {
    counts(tap, repeatable) {
      // On a phone, both touches can arrive before the shield is drawn.
      if (!repeatable && last?.control === tap.control && isRecent(last) && areClose(last, tap)) return false;
      if (!repeatable) shield(tap);
      last = tap;
      return true;
    },
    // A control that goes as it is tapped, like the last Next, leaves something else under the thumb.
    controlGone(control) {
      if (last?.control === control && isRecent(last)) shield(last);
    },
  };
}

const ShieldedTap = createContext<Tap | null>(null);
const Judge = createContext(createTapJudge(() => undefined));

/** Keeps the second half of a double tap from whatever the first half revealed. Taps elsewhere act at once. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [tap, setTap] = useState<Tap | null>(null);
  const [judge] = useState(() => createTapJudge(setTap));

  // Timed from the render, so that a screen which is slow to draw does not use the time up.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <Judge value={judge}>
      <ShieldedTap value={tap}>
        {children}
        <TapShield />
      </ShieldedTap>
    </Judge>
  );
}

/** An unseen patch that takes touches at the spot just tapped. A modal lies over the app's, so it needs its own. */
export function TapShield(): ReactElement | null {
  const tap = use(ShieldedTap);
  return tap && <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />;
}

/** Wraps a control's action so that a double tap runs it once, or twice when it is `repeatable`. */
export function useGuardedPress(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  repeatable: boolean,
): (event: GestureResponderEvent) => void {
  const judge = use(Judge);
  const control = useId();
  useLayoutEffect(() => () => judge.controlGone(control), [judge, control]);

  return (event) => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    // A keyboard or a screen reader presses at no spot.
    if (!x || judge.counts({ control, x, y, atMs: performance.now() }, repeatable)) onPress?.(event);
  };
}

const styles = StyleSheet.create({
  shield: {
    height: 2 * DOUBLE_TAP_REACH,
    margin: -DOUBLE_TAP_REACH,
    position: 'absolute',
    width: 2 * DOUBLE_TAP_REACH,
  },
});
