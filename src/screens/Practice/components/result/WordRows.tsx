import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../../constants/theme';
import type { WordColumn } from '../../../../features/attempts';
import { WordChip } from './WordChip';

interface WordRowsProps {
  columns: WordColumn[];
  detailOf: (column: WordColumn) => ReactNode;
}

const GAP = SPACE.xs;

/** The index of the last chip on the row that chip `index` wraps onto. */
function endOfRow(index: number, chipWidths: number[], rowWidth: number): number {
  let used = -GAP;
  for (const [at, width] of chipWidths.entries()) {
    used += GAP + width;
    if (used <= rowWidth) continue;
    if (at > index) return at - 1;
    used = width;
  }
  return chipWidths.length - 1;
}

/** A take's words, wrapping. The chosen word's detail opens right under its row, however long the line. */
export function WordRows({ columns, detailOf }: WordRowsProps): ReactElement {
  // The first hint is open from the start: it is what the learner came for.
  const [chosen, setChosen] = useState(() =>
    columns.findIndex(({ word }) => word.status === 'mispronounced'),
  );
  const [chipWidths, setChipWidths] = useState(() => columns.map(() => 0));
  const [rowWidth, setRowWidth] = useState(Infinity);
  const detailAfter = chosen < 0 ? -1 : endOfRow(chosen, chipWidths, rowWidth);

  return (
    <View style={styles.rows} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      {columns.map((column, index) => (
        <Fragment key={index}>
          <WordChip
            column={column}
            chosen={index === chosen}
            onPress={() => setChosen(index === chosen ? -1 : index)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipWidths((widths) => widths.map((width, at) => (at === index ? layout.width : width)))
            }
          />
          {index === detailAfter && <View style={styles.detail}>{detailOf(columns[chosen])}</View>}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { columnGap: GAP, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.s },
  detail: { width: '100%' },
});
