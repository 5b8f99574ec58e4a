import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useWindowShape } from '../../../../components/layout';
import { COLOURS } from '../../../../constants/theme';
import { melodyPath, type LineWord, type PitchRange } from '../../../../features/attempts';
import type { PitchContour } from '../../../../types/delivery';

const HEIGHT = { usual: 30, short: 22 };
/** The actor's is a broad band for the learner's thin line to stay inside. */
const STROKES = { actor: 7, user: 2.5 };
const INSET = STROKES.actor / 2 + 1;

/** The actor's pitch and the learner's, across the width of one word. */
export const Melody = memo(function Melody({
  melody,
  range,
}: Pick<LineWord, 'melody'> & { range: PitchRange }): ReactElement {
  const [width, setWidth] = useState(0);
  const height = useWindowShape().short ? HEIGHT.short : HEIGHT.usual;
  const pathOf = (contour: PitchContour): string =>
    melodyPath(contour, range, width - 2 * INSET, height - 2 * INSET);

  return (
    <View
      aria-hidden
      style={[styles.room, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {melody && width > 0 && (
        <Svg
          width={width}
          height={height}
          viewBox={`${-INSET} ${-INSET} ${width} ${height}`}
          style={styles.drawing}
        >
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={pathOf(melody.actor)} stroke={COLOURS.track} strokeWidth={STROKES.actor} />
            <Path d={pathOf(melody.user)} stroke={COLOURS.blueMark} strokeWidth={STROKES.user} />
          </G>
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  room: { alignSelf: 'stretch', marginHorizontal: 2 },
  // Out of the flow, or the drawing would hold its word at the width that it once had.
  drawing: { position: 'absolute' },
});
