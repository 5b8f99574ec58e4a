import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { announceOnIos, Words } from '../../../../components/basics';
import { COLOURS } from '../../../../constants/theme';
import { summariseAttempt } from '../../../../features/attempts';
import type { AttemptDetail } from '../../../../types/library';

/** Reads each new result to a screen reader. It draws nothing, and must be mounted before the result comes. */
export function ResultAnnouncer({
  attempt,
}: {
  attempt: Pick<AttemptDetail, 'id' | 'score' | 'unscoredReason'> | null;
}): ReactElement {
  const summary = attempt ? summariseAttempt(attempt) : undefined;
  useEffect(() => announceOnIos(summary), [summary, attempt?.id]);
  return (
    <Words aria-live="polite" style={styles.unseen}>
      {summary}
    </Words>
  );
}

const styles = StyleSheet.create({
  unseen: { color: COLOURS.clear, height: 1, overflow: 'hidden', position: 'absolute', width: 1 },
});
