import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Words } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { LineText } from '../../../components/movie';
import { SchedulePills } from '../../../components/review';
import { SPACE } from '../../../constants/theme';
import { useReviewChanges } from '../../../context/reviewChanges';
import { useToast } from '../../../context/toast';
import type { ReviewedLine } from '../../../features/review';
import type { Day } from '../../../types/library';

const VERDICTS = {
  'got-it': { label: 'Got it', icon: 'checkmark-circle', colour: 'greenText', opposite: 'again' },
  again: { label: 'Again', icon: 'refresh-circle', colour: 'red', opposite: 'got-it' },
} as const;

/** One reviewed line: its verdict, which can be changed, and when it comes round next. */
export function ReviewedRow({ line, day }: { line: ReviewedLine; day: Day }): ReactElement {
  const changes = useReviewChanges();
  const toast = useToast();
  const { label, icon, colour, opposite } = VERDICTS[line.verdict];

  return (
    <View style={[shared.listRow, styles.row]}>
      <View style={shared.wrappingRow}>
        <Icon name={icon} colour={colour} />
        <Words type="label" colour={colour} style={shared.grow}>
          {label}
        </Words>
        <Button
          label={`Change to ${VERDICTS[opposite].label}`}
          kind="plain"
          small
          style={styles.change}
          onPress={() => void changes.mark(line.lineId, opposite).catch(toast.fail)}
        />
      </View>
      <LineText text={line.textEn} type="strong" style={styles.text} />
      <SchedulePills review={line} day={day} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.l, paddingTop: SPACE.xs },
  change: { flexShrink: 1, paddingHorizontal: 0 },
  text: { paddingBottom: SPACE.s },
});
