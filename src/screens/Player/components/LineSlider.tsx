import { clamp } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { COLOURS, RADIUS, SPACE, TARGET } from '../../../constants/theme';

interface LineSliderProps {
  /** Counts from 0. */
  position: number;
  count: number;
  /** The line under the thumb, and null once it lifts. */
  onDrag: (position: number | null) => void;
  onChoose: (position: number) => void;
}

const KNOB = 16;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** How far through the list the player is. Tap or drag it to jump to a line. */
export function LineSlider({ position, count, onDrag, onChoose }: LineSliderProps): ReactElement {
  const bounds = useRef({ left: 0, width: 1 });
  const last = count - 1;

  function positionOf({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = bounds.current;
    return Math.round(clamp((nativeEvent.pageX - left) / width, 0, 1) * last);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Jump to line"
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={position + 1}
      aria-valuetext={`${position + 1} of ${count}`}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => {
        const tenth = Math.ceil(count / 10);
        onChoose(clamp(position + (nativeEvent.actionName === 'increment' ? tenth : -tenth), 0, last));
      }}
      onLayout={({ nativeEvent }) => (bounds.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // Later events measure locationX from whichever view the thumb has strayed onto.
        bounds.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onDrag(positionOf(event));
      }}
      onResponderMove={(event) => onDrag(positionOf(event))}
      onResponderRelease={(event) => {
        onDrag(null);
        onChoose(positionOf(event));
      }}
      onResponderTerminate={() => onDrag(null)}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * position) / Math.max(last, 1)}%` }]} />
        <View style={styles.knob} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    height: TARGET,
    justifyContent: 'center',
    marginHorizontal: SPACE.m,
    userSelect: 'none',
  },
  track: {
    alignItems: 'center',
    backgroundColor: COLOURS.supporting,
    borderRadius: RADIUS.round,
    flexDirection: 'row',
    height: 4,
    pointerEvents: 'none',
  },
  done: { backgroundColor: COLOURS.onFill, borderRadius: RADIUS.round, height: '100%' },
  knob: {
    backgroundColor: COLOURS.onFill,
    borderRadius: RADIUS.round,
    height: KNOB,
    marginLeft: -KNOB / 2,
    width: KNOB,
  },
});
