import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { useWindowShape } from '../../../../components/layout';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';
import type { LineWord } from '../../../../features/attempts';
import type { Stress } from '../../../../types/scoring';
import { ScoreHeading } from '../result/ScoreHeading';
import { StressKey } from '../result/StressKey';
import { LineWords, LONG_LINE } from './LineWords';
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

/**
 * The picture and the line. With a result, the picture shrinks beside the score and the same words carry the marks.
 * Only styles change around the picture, since a video that is mounted anew stops and blinks.
 */
export function LineCard({ translation, picture, result, children, ...line }: LineCardProps): ReactElement {
  const { landscape, short } = useWindowShape();
  const besideWords = !!picture && !result && landscape && short;
  const thumbnail = besideWords && (line.text.length > LONG_LINE ? styles.stamp : styles.thumbnail);

  return (
    <View
      role="region"
      aria-label={result && !result.awaiting ? 'Result' : 'Line'}
      style={[shared.card, besideWords && styles.sideBySide]}
    >
      <View style={result ? styles.heading : thumbnail}>
        {!!picture && (
          <View
            style={[
              styles.picture,
              result || besideWords ? styles.rounded : styles.banner,
              result && styles.shrunk,
            ]}
          >
            {picture}
          </View>
        )}
        {result && <ScoreHeading {...result} />}
      </View>
      <View
        style={[
          styles.body,
          short && styles.tight,
          result && styles.underHeading,
          besideWords && styles.beside,
        ]}
      >
        <LineWords {...line} score={result?.score ?? null} />
        {!!translation && (
          <Words type={short || result ? 'supporting' : 'body'} colour="supporting" centred>
            {translation}
          </Words>
        )}
        {result && <StressKey stress={result.score.stress} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.m,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    paddingTop: SPACE.m,
  },
  thumbnail: { paddingLeft: SPACE.m, paddingVertical: SPACE.m, width: '36%' },
  stamp: { paddingLeft: SPACE.m, paddingVertical: SPACE.m, width: '22%' },
  picture: { aspectRatio: 16 / 9, backgroundColor: COLOURS.cinema, overflow: 'hidden', width: '100%' },
  banner: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  rounded: { borderRadius: RADIUS.thumbnail },
  shrunk: { maxWidth: 112, width: '26%' },
  body: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.l },
  tight: { gap: SPACE.xs, paddingVertical: SPACE.m },
  underHeading: { paddingTop: SPACE.s },
  beside: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.s },
});
