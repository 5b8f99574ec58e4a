import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { useWindowShape } from '../../../../components/layout';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';
import type { LineWord } from '../../../../features/attempts';
import type { Stress } from '../../../../types/scoring';
import { ScoreHeading } from '../result/ScoreHeading';
import { StressKey } from '../result/StressKey';
import { layoutFor } from './layout';
import { LineWords } from './LineWords';
import type { LitWord, ShownResult } from './types';

interface LineCardProps {
  text: string;
  translation?: string | null;
  /** It fills the room that the card gives it. */
  picture?: ReactNode;
  /** Null while it is unknown. */
  expectedStress?: Stress[] | null;
  /** Blanks the words until there is a result. */
  hidden?: boolean;
  result: ShownResult | null;
  lit: LitWord;
  onWord: (word: LineWord) => void;
  /** Notes under the line. */
  children?: ReactNode;
}

/** Past this many characters, a line at full size would not be in view at once. */
const LONG_LINE = 70;

/**
 * The picture and the line. With a result, the picture shrinks beside the score and the same words carry the marks.
 * Only styles change around the picture, since a video that is mounted anew stops and blinks.
 */
export function LineCard({ translation, picture, result, children, ...line }: LineCardProps): ReactElement {
  const { landscape, short } = useWindowShape();
  const long = line.text.length > LONG_LINE;
  const layout = layoutFor({ scored: !!result, pictured: !!picture, long, landscape, short });
  // With its marks, a long line would run off the screen while the learner reads it again.
  const score = result && !(result.awaiting && long) ? result.score : null;

  return (
    <View
      role="region"
      aria-label={result && !result.awaiting ? 'Result' : 'Line'}
      style={[shared.card, styles.card, layout.card]}
    >
      <View style={layout.top}>
        {!!picture && <View style={[styles.picture, layout.picture]}>{picture}</View>}
        {result && <ScoreHeading {...result} />}
      </View>
      <View style={[styles.body, short && styles.tight, layout.body]}>
        <LineWords {...line} score={score} type={layout.type} />
        {!!translation && (
          <Words type={short || result ? 'supporting' : 'body'} colour="supporting" centred>
            {translation}
          </Words>
        )}
        {score && <StressKey score={score} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  picture: { aspectRatio: 16 / 9, backgroundColor: COLOURS.cinema, overflow: 'hidden', width: '100%' },
  body: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.l },
  tight: { gap: SPACE.xs, paddingHorizontal: SPACE.s, paddingVertical: SPACE.m },
});
