import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { IconButton } from '../../../components/controls';
import { TopBar } from '../../../components/layout';
import { StarButton } from '../../../components/movie';
import { COLOURS, RADIUS } from '../../../constants/theme';
import type { Line, Movie } from '../../../types/library';
import type { Steps } from '../hooks/useSteps';
import { TimingSheet } from './TimingSheet';

interface ProgressBarProps {
  movie: Movie;
  line: Line;
  steps: Steps;
  /** There is a video whose subtitles could be shifted. */
  adjustable: boolean;
}

/** Practice's top bar: how far along the learner is, the star, and subtitle timing. */
export function ProgressBar({
  movie,
  line,
  steps: { position, total },
  adjustable,
}: ProgressBarProps): ReactElement {
  const [adjusting, setAdjusting] = useState(false);
  const actions = (
    <>
      <StarButton line={line} />
      {adjustable && (
        <IconButton
          icon="options-outline"
          label="Subtitle timing"
          colour="supporting"
          onPress={() => setAdjusting(true)}
        />
      )}
    </>
  );

  return (
    <TopBar actions={actions}>
      <View style={shared.row}>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${(100 * position) / total}%` }]} />
        </View>
        <Words
          type="label"
          role="heading"
          aria-label={`Line ${position} of ${total}`}
          maxFontSizeMultiplier={1.5}
        >
          {position} / {total}
        </Words>
      </View>
      {adjusting && <TimingSheet movie={movie} onClose={() => setAdjusting(false)} />}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: COLOURS.hairline,
    borderRadius: RADIUS.round,
    flex: 1,
    height: 6,
    overflow: 'hidden',
  },
  done: { backgroundColor: COLOURS.blueMark, borderRadius: RADIUS.round, height: '100%' },
});
