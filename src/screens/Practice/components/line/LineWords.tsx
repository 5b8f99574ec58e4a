import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE, type TYPE } from '../../../../constants/theme';
import {
  linePieces,
  pitchRange,
  scoredPieces,
  splitTurns,
  type LinePiece,
  type LineWord,
} from '../../../../features/attempts';
import type { Score, Stress } from '../../../../types/scoring';
import type { LitWord } from './types';
import { UnspokenColumn, WordColumn } from './WordColumn';

interface LineWordsProps {
  text: string;
  score: Score | null;
  type: keyof typeof TYPE;
  /** The dots to show before a take. */
  expectedStress?: Stress[] | null;
  hidden?: boolean;
  lit: LitWord;
  onWord: (word: LineWord) => void;
}

/** The last words wrap together, so that one is never left on a row by itself. */
const KEPT_TOGETHER = 2;

/** A line's words, wrapping: over their expected dots before a take, and carrying its result after. */
export const LineWords = memo(function LineWords({
  text,
  score,
  type,
  expectedStress,
  hidden = false,
  lit,
  onWord,
}: LineWordsProps): ReactElement {
  const turns = useMemo(
    () => splitTurns(score ? scoredPieces(text, score) : linePieces(text)),
    [text, score],
  );
  const range = useMemo(() => score && pitchRange(score.delivery), [score]);
  const rowGap = score ? SPACE.s : SPACE.xs;
  const rows = [styles.rows, { columnGap: useWindowDimensions().fontScale > 1 ? SPACE.xs : 0, rowGap }];

  // One handler for good, so that a long line's words are not redrawn whenever the screen is.
  const latestOnWord = useRef(onWord);
  useEffect(() => {
    latestOnWord.current = onWord;
  });
  const openWord = useCallback((word: LineWord) => latestOnWord.current(word), []);

  function draw(piece: LinePiece, index: number): ReactElement {
    if (!piece.word) return <UnspokenColumn key={index} text={piece.unspoken} type={type} range={range} />;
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
        onWord={openWord}
      />
    );
  }

  return (
    <View style={{ rowGap }}>
      {turns.map((pieces, index) => (
        <View key={index} style={rows}>
          {pieces.slice(0, -KEPT_TOGETHER).map(draw)}
          <View style={rows}>{pieces.slice(-KEPT_TOGETHER).map(draw)}</View>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', justifyContent: 'center' },
});
