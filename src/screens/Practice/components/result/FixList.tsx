import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words } from '../../../../components/basics';
import { Group, useWindowShape } from '../../../../components/layout';
import { SPACE, TARGET } from '../../../../constants/theme';
import { listFixes, praiseFor, type Fix, type LineWord } from '../../../../features/attempts';
import type { Score } from '../../../../types/scoring';
import { Marked } from '../line/Marked';
import { DISTINCT_LETTERS } from './distinctLetters';

interface FixListProps {
  text: string;
  score: Score;
  onWord: (word: LineWord) => void;
}

/** Nobody can mend more than this in one take. */
const FIRST_FIXES = 2;

function FixRow({
  fix: { title, detail, word },
  onWord,
}: { fix: Fix } & Pick<FixListProps, 'onWord'>): ReactElement {
  const { short } = useWindowShape();
  const row = [shared.row, short ? styles.shortRow : styles.row];
  const wording = (
    <View style={[shared.fill, short && [shared.wrappingRow, styles.sideBySide]]}>
      <Words type="strong" numberOfLines={2}>
        <Marked runs={title} />
      </Words>
      <Words type="supporting" colour="supporting" style={DISTINCT_LETTERS}>
        {detail}
      </Words>
    </View>
  );
  if (!word) return <View style={row}>{wording}</View>;
  return (
    <Tappable onPress={() => onWord(word)} style={row}>
      {wording}
      <Icon name="chevron-forward" colour="supporting" size={18} />
    </Tappable>
  );
}

/** The two most useful things to fix, the rest on request, and what went well. */
export function FixList({ text, score, onWord }: FixListProps): ReactElement {
  const fixes = useMemo(() => listFixes(text, score), [text, score]);
  const [unfoldedFor, setUnfoldedFor] = useState<Score | null>(null);
  const shown = unfoldedFor === score ? fixes : fixes.slice(0, FIRST_FIXES);
  const praise = praiseFor(score);

  return (
    <Group>
      {shown.map((fix, index) => (
        <FixRow key={index} fix={fix} onWord={onWord} />
      ))}
      {shown.length < fixes.length && (
        <Tappable onPress={() => setUnfoldedFor(score)} style={shared.row}>
          <Words type="label" colour="blueText" style={shared.fill}>
            {fixes.length - shown.length} more to fix
          </Words>
          <Icon name="chevron-down" colour="supporting" size={18} />
        </Tappable>
      )}
      {!!praise && (
        <View style={[shared.row, styles.row, styles.praise]}>
          <Icon name="sparkles" colour="greenText" size={18} />
          <Words type="label" colour="greenText" style={shared.fill}>
            {praise}
          </Words>
        </View>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m },
  shortRow: { minHeight: TARGET, paddingVertical: SPACE.xs },
  sideBySide: { alignItems: 'baseline', rowGap: 0 },
  praise: { gap: SPACE.s },
});
