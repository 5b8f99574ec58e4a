import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { Button } from '../../../../components/controls';
import { Sheet } from '../../../../components/layout';
import { SPACE } from '../../../../constants/theme';
import { describeDots, type LineWord } from '../../../../features/attempts';
import { markIpa } from '../../../../features/coaching';
import type { WordGuide } from '../../../../types/scoring';
import { Marked } from '../line/Marked';
import { DISTINCT_LETTERS } from './distinctLetters';

const SPEAKERS = [
  ['actor', 'Actor'],
  ['voice', 'Voice'],
  ['you', 'You'],
] as const;

type Speaker = (typeof SPEAKERS)[number][0];

interface WordSheetProps {
  word: LineWord;
  guide: WordGuide | null;
  /** Null for a speaker who cannot be heard saying it. */
  hear: Record<Speaker, (() => void) | null>;
  playing: Speaker | null;
  /** The first is the main button. */
  practise: { text: string; onPress: () => void }[];
  onStop: () => void;
  onClose: () => void;
}

/** A long stretch is known by its ends. */
function abridge(text: string): string {
  const words = text.split(' ');
  return words.length > 7 ? [...words.slice(0, 3), '…', ...words.slice(-2)].join(' ') : text;
}

/** One word: how it sounds, what went wrong and how to mend it, and the ways to hear and practise it. */
export function WordSheet({
  word,
  guide,
  hear,
  playing,
  practise,
  onStop,
  onClose,
}: WordSheetProps): ReactElement {
  const ipa = markIpa(guide, word.result);
  const heading = (
    <View style={[shared.wrappingRow, styles.heading]}>
      <Words type="pageTitle" role="heading" maxFontSizeMultiplier={1.4} style={shared.shrink}>
        <Marked runs={word.letters} />
      </Words>
      {ipa && (
        <Words type="phonetic" colour="supporting" maxFontSizeMultiplier={1.4} style={shared.shrink}>
          <Marked runs={ipa} />
        </Words>
      )}
    </View>
  );

  return (
    <Sheet title={word.text} heading={heading} onClose={onClose}>
      {word.result && word.advice.length === 0 && (
        <Words type="strong" colour="greenText">
          You said it clearly
        </Words>
      )}
      {word.advice.map(({ heard, remedy }, index) => (
        <View key={index} style={styles.advice}>
          <Words type="header" style={DISTINCT_LETTERS}>
            {heard}
          </Words>
          {!!remedy && <Words colour="supportingOnTint">{remedy}</Words>}
        </View>
      ))}
      {word.stress?.unmatched && (
        <Words type="supporting" colour="supporting">
          Estimated stress: {describeDots(word.stress.expected, word.stress.user)}.
        </Words>
      )}
      <View style={shared.wrappingRow}>
        {SPEAKERS.filter(([speaker]) => hear[speaker]).map(([speaker, name]) => (
          <Button
            key={speaker}
            kind="tinted"
            icon={playing === speaker ? 'stop' : 'volume-high'}
            label={name}
            aria-label={`${name}: ${word.text}`}
            repeatable
            onPress={playing === speaker ? onStop : hear[speaker]}
            style={styles.speaker}
          />
        ))}
      </View>
      {practise.length > 0 && (
        <View style={shared.wrappingRow}>
          {practise.map(({ text, onPress }, index) => (
            <Button
              key={index}
              {...(index === 0 ? { icon: 'mic' } : { kind: 'plain' })}
              label={`Practise “${abridge(text)}”`}
              aria-label={`Practise “${text}”`}
              onPress={onPress}
              style={styles.practise}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0 },
  advice: { gap: SPACE.xs },
  speaker: { flexGrow: 1, gap: SPACE.xs, minWidth: '30%', paddingHorizontal: SPACE.s },
  practise: { flexBasis: 240, flexGrow: 1 },
});
