import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { Button } from '../../../../components/controls';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';
import { describeWord, type WordColumn } from '../../../../features/attempts';
import type { Attempt } from '../../../../types/library';
import type { Replay } from '../../hooks/useReplay';

interface WordDetailProps {
  column: WordColumn;
  attempt: Attempt;
  replay: Replay;
}

/** Past this many characters a sentence would take three rows beside the buttons. */
const LONG_SENTENCE = 40;

/** What was heard for one word, and that word alone from the model and from the learner. */
export function WordDetail({
  column: { word, text, written },
  attempt,
  replay,
}: WordDetailProps): ReactElement {
  const model = written && replay.modelWord(written.position, text);
  const { window } = word;
  const sentence = describeWord(word);
  const hear = { icon: 'volume-high', kind: 'outline', small: true } as const;

  return (
    <View style={[shared.wrappingRow, styles.detail]}>
      <Words
        type="supporting"
        aria-live="polite"
        style={sentence.length > LONG_SENTENCE ? styles.ownRow : styles.beside}
      >
        {sentence}
      </Words>
      <View style={[shared.wrappingRow, shared.shrink]}>
        {model && (
          <Button
            {...hear}
            label={model.speaker}
            aria-label={`${model.speaker}: ${text}`}
            onPress={model.play}
          />
        )}
        {window && attempt.audioPath !== null && (
          <Button
            {...hear}
            label="You"
            aria-label={`You: ${text}`}
            onPress={() => replay.ownWord(attempt, window)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: {
    backgroundColor: COLOURS.inset,
    borderRadius: RADIUS.row,
    padding: SPACE.s,
    paddingLeft: SPACE.m,
  },
  beside: { flexBasis: 120, flexGrow: 1 },
  ownRow: { width: '100%' },
});
