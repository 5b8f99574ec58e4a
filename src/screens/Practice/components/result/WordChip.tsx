import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import {
  Icon,
  shared,
  Tappable,
  Words,
  type Colour,
  type TappableProps,
} from '../../../../components/basics';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';
import type { WordColumn } from '../../../../features/attempts';
import type { WordStatus } from '../../../../types/scoring';
import { describeStress, StressDots } from './StressDots';

interface Look {
  fill: Colour;
  edge: Colour;
  text: Colour;
  line?: TextStyle['textDecorationLine'];
}

/** Colour is never alone: correct has a tick, mispronounced an underline, missing dashes, extra a strike. */
const LOOKS: Record<WordStatus, Look> = {
  correct: { fill: 'greenTint', edge: 'greenTint', text: 'greenText' },
  mispronounced: { fill: 'amberTint', edge: 'amberMark', text: 'text', line: 'underline' },
  missing: { fill: 'redTint', edge: 'red', text: 'red' },
  extra: { fill: 'inset', edge: 'inset', text: 'supportingOnTint', line: 'line-through' },
};

interface WordChipProps extends TappableProps {
  column: WordColumn;
  chosen: boolean;
}

/** One word above its two stress dots. They wrap together, so the dots never lose their word. */
export function WordChip({
  column: { word, text, written },
  chosen,
  ...tappable
}: WordChipProps): ReactElement {
  const look = LOOKS[word.status];
  return (
    <Tappable
      aria-label={[text, word.status, ...(written ? [describeStress(written.stress)] : [])].join(', ')}
      aria-expanded={chosen}
      {...tappable}
      style={styles.column}
    >
      <View
        style={[
          shared.centred,
          styles.chip,
          { backgroundColor: COLOURS[look.fill], borderColor: COLOURS[look.edge] },
          word.status === 'missing' && styles.dashed,
          chosen && [
            styles.chosen,
            { outlineColor: COLOURS[look.edge === look.fill ? look.text : look.edge] },
          ],
        ]}
      >
        {word.status === 'correct' && <Icon name="checkmark" colour="greenText" size={13} />}
        <Words type="strong" colour={look.text} style={[shared.shrink, { textDecorationLine: look.line }]}>
          {text}
        </Words>
      </View>
      {written && <StressDots point={written.stress} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.xs, maxWidth: '100%' },
  chip: {
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  dashed: { borderStyle: 'dashed' },
  chosen: { outlineStyle: 'solid', outlineWidth: 2 },
});
