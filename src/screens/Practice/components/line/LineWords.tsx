import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowShape } from '../../../../components/layout';
import { SPACE, type TYPE } from '../../../../constants/theme';
import { linePieces, pitchRange, scoredPieces, type LineWord } from '../../../../features/attempts';
import type { Score, Stress } from '../../../../types/scoring';
import type { LitWord } from './types';
import { UnspokenColumn, WordColumn } from './WordColumn';

interface LineWordsProps {
  text: string;
  score: Score | null;
  /** The dots to show before a take. */
  expectedStress?: Stress[] | null;
  hidden?: boolean;
  lit: LitWord;
  onWord: (word: LineWord) => void;
}

/** Past this many characters, a line at full size would not be in view at once. */
export const LONG_LINE = 70;

function typeFor(text: string, scored: boolean, short: boolean): keyof typeof TYPE {
  if (text.length > LONG_LINE) return short ? 'strong' : 'header';
  if (short) return 'dialogTitle';
  return scored ? 'marked' : 'spoken';
}

/** A line's words, wrapping: over their expected dots before a take, and carrying its result after. */
export function LineWords({
  text,
  score,
  expectedStress,
  hidden = false,
  lit,
  onWord,
}: LineWordsProps): ReactElement {
  const type = typeFor(text, score !== null, useWindowShape().short);
  const pieces = useMemo(() => (score ? scoredPieces(text, score) : linePieces(text)), [text, score]);
  const range = useMemo(() => score && pitchRange(score.delivery), [score]);

  return (
    <View style={styles.words}>
      {pieces.map((piece, index) => {
        if (!piece.word)
          return <UnspokenColumn key={index} text={piece.unspoken} type={type} range={range} />;
        const { position, stress } = piece.word;
        return (
          <WordColumn
            key={index}
            {...piece}
            type={type}
            expected={stress?.expected ?? (position === null ? undefined : expectedStress?.[position])}
            range={range}
            hidden={hidden && !score}
            lit={lit}
            onWord={onWord}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACE.xs },
});
