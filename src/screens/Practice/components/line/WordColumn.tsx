import { compact } from 'es-toolkit';
import { memo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { Tappable, Words, type Colour } from '../../../../components/basics';
import { COLOURS, RADIUS, SPACE, TYPE } from '../../../../constants/theme';
import { describeDots, type LineWord, type PitchRange } from '../../../../features/attempts';
import type { Stress, WordStatus } from '../../../../types/scoring';
import { Marked } from './Marked';
import { Melody } from './Melody';
import { StressDot } from './StressDot';
import type { LitWord } from './types';

interface WordColumnProps {
  word: LineWord;
  before: string;
  after: string;
  type: keyof typeof TYPE;
  expected: Stress | undefined;
  range: PitchRange | null;
  hidden: boolean;
  lit: LitWord;
  onWord: (word: LineWord) => void;
}

/** Colour is never alone: mispronounced has an underline, missing a dashed edge, and extra a strike. */
const LOOKS: Record<WordStatus | 'unsaid', { colour: Colour; letters?: TextStyle }> = {
  unsaid: { colour: 'text' },
  correct: { colour: 'greenText' },
  mispronounced: { colour: 'amberText', letters: { textDecorationLine: 'underline' } },
  missing: { colour: 'red' },
  extra: {
    colour: 'supporting',
    letters: { fontFamily: TYPE.body.fontFamily, textDecorationLine: 'line-through' },
  },
};

/** A word's target reaches this far over its neighbours, so that "a" is easy to hit and the line still reads as text. */
const OVERHANG = 9;
const SHORT_WORD = 2;
/** Two spaces are about as wide as a letter. */
const BLANK_LETTER = '\u00a0\u00a0';

/** One word between its melody and its stress dots. They wrap together, so they always line up. */
export const WordColumn = memo(function WordColumn({
  word,
  before,
  after,
  type,
  expected,
  range,
  hidden,
  lit,
  onWord,
}: WordColumnProps): ReactElement {
  const { text, position, result, stress } = word;
  const isLit = useSyncExternalStore(lit.subscribe, () => position !== null && lit.current() === position);
  const { colour, letters } = LOOKS[result?.status ?? 'unsaid'];
  const dots = expected !== undefined && describeDots(expected, stress?.user);

  return (
    <Tappable
      aria-label={compact([hidden ? 'Hidden word' : text, result?.status, dots]).join(', ')}
      onPress={() => onWord(word)}
      style={[styles.column, text.length <= SHORT_WORD && styles.onTop]}
    >
      {range && <Melody melody={word.melody} range={range} />}
      <View style={[styles.word, isLit && styles.lit, result?.status === 'missing' && styles.missing]}>
        <Words type={type} colour={isLit ? 'blueText' : colour} centred>
          {hidden ? (
            BLANK_LETTER.repeat(text.length)
          ) : (
            <>
              {before}
              <Text style={letters}>
                <Marked runs={word.letters} />
              </Text>
              {after}
            </>
          )}
        </Words>
        {hidden && <View style={[styles.blank, isLit && styles.litBlank]} />}
      </View>
      <StressDot row="expected" stress={expected} ringed={stress?.unmatched === 'expected'} />
      {stress && <StressDot row="user" stress={stress.user} ringed={stress.unmatched === 'user'} />}
    </Tappable>
  );
});

/** Text that nobody speaks, greyed, on the same baseline as the words. */
export function UnspokenColumn({
  text,
  type,
  range,
}: Pick<WordColumnProps, 'type' | 'range'> & { text: string }): ReactElement {
  return (
    <View style={styles.column}>
      {range && <Melody melody={null} range={range} />}
      <View style={styles.word}>
        <Words type={type} colour="supporting" style={styles.unspoken}>
          {text}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    flexShrink: 1,
    marginHorizontal: -OVERHANG,
    paddingHorizontal: OVERHANG,
  },
  onTop: { zIndex: 1 },
  word: {
    borderColor: COLOURS.clear,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: 3,
  },
  lit: { backgroundColor: COLOURS.blueTint },
  missing: { borderColor: COLOURS.red, borderStyle: 'dashed', marginHorizontal: 2 },
  unspoken: { fontFamily: TYPE.body.fontFamily },
  blank: {
    backgroundColor: COLOURS.hairline,
    borderRadius: RADIUS.round,
    bottom: '25%',
    left: SPACE.xs,
    position: 'absolute',
    right: SPACE.xs,
    top: '30%',
  },
  litBlank: { backgroundColor: COLOURS.blueMark },
});
