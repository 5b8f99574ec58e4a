import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { shared, Words } from '../../../components/basics';
import { COLOURS, SPACE, TARGET } from '../../../constants/theme';
import { FRAME_MS, type TakeBuilder } from '../../../features/recording';

const HEIGHT = TARGET;
/** Wider than the button ever is. It is cut off at the left, so the first bars need not wait for a layout. */
const WIDTH = 240;
const BAR_PITCH = 5;
const FRAMES_PER_BAR = 2;
const QUIET_DB = -60;
const LOUD_DB = -8;
/** A phone delivers 100 ms of sound at a time; the picture trails by at most this, to scroll evenly. */
const MAX_LAG_FRAMES = 6;

/** Bars for the frames up to `cursor`, the newest at the right edge. */
function drawBars(levels: readonly number[], cursor: number): string {
  let path = '';
  for (let bar = Math.ceil(cursor / FRAMES_PER_BAR) - 1; bar >= 0; bar--) {
    const x = WIDTH - BAR_PITCH / 2 - (cursor / FRAMES_PER_BAR - bar) * BAR_PITCH;
    if (x < 0) break;
    const level = Math.max(...levels.slice(bar * FRAMES_PER_BAR, (bar + 1) * FRAMES_PER_BAR));
    const loudness = Math.min(1, Math.max(0, (level - QUIET_DB) / (LOUD_DB - QUIET_DB)));
    const height = 0.1 + loudness ** 2 * (HEIGHT - SPACE.m);
    path += `M${x.toFixed(1)} ${((HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
  }
  return path;
}

/** How many frames to show: it moves with the clock, and never passes the sound received. */
function useCursor(levels: readonly number[]): number {
  const [cursor, setCursor] = useState(levels.length);
  useEffect(() => {
    let position = levels.length;
    let before: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      const elapsed = (now - (before ?? now)) / FRAME_MS;
      before = now;
      position = Math.min(levels.length, Math.max(position + elapsed, levels.length - MAX_LAG_FRAMES));
      setCursor(position);
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [levels]);
  return cursor;
}

/** The learner's voice as it arrives, and the seconds left, drawn on the main button. */
export function Waveform({ take }: { take: TakeBuilder }): ReactElement {
  const cursor = useCursor(take.levels);
  const secondsLeft = Math.max(0, Math.ceil((take.limitMs - cursor * FRAME_MS) / 1000));

  return (
    <View accessible role="img" aria-label="Live waveform" style={[shared.row, shared.fill, styles.close]}>
      <View style={styles.window}>
        <Svg width={WIDTH} height={HEIGHT} style={styles.bars}>
          <Path
            d={drawBars(take.levels, cursor)}
            stroke={COLOURS.onFill}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Words type="label" colour="onFill" allowFontScaling={false} style={styles.timeLeft}>
        {secondsLeft} s
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, height: HEIGHT, overflow: 'hidden' },
  bars: { position: 'absolute', right: 0 },
  close: { gap: SPACE.s },
  timeLeft: { fontVariant: ['tabular-nums'] },
});
