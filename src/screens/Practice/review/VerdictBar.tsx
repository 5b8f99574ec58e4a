import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { useWindowShape } from '../../../components/layout';
import { SPACE } from '../../../constants/theme';
import { useReviewChanges } from '../../../context/reviewChanges';
import { useToast } from '../../../context/toast';
import { describeDue, spokenInRun, today, type ReviewedLine, type Verdict } from '../../../features/review';
import type { Practice } from '../hooks/usePractice';
import { usePlaceInReview } from './useReviewRun';

/** When the line just left comes back, and the way to take back a mistaken Again. */
function LastVerdict({ line, onCorrect }: { line: ReviewedLine; onCorrect: () => void }): ReactElement {
  return (
    <>
      <View accessible aria-live="polite" style={shared.fill}>
        <Words type="caption" colour="supporting" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {line.textEn}
        </Words>
        <Words type="label" maxFontSizeMultiplier={1.3}>
          {describeDue(line.nextDue, today())}
        </Words>
      </View>
      {line.verdict === 'again' && (
        <Button label="Change to Got it" kind="plain" small style={styles.correction} onPress={onCorrect} />
      )}
    </>
  );
}

/** In a review: Again and Got it once the line has been said, and until then what became of the last line. */
export function VerdictBar({ practice }: { practice: Practice }): ReactElement | null {
  const { target, results, handsFreeTry } = practice;
  const { id: lineId, starred } = target.line;
  const place = usePlaceInReview(lineId);
  const changes = useReviewChanges();
  const { short } = useWindowShape();
  const { mutate: mark, isPending } = useMutation({
    mutationFn: (given: { lineId: string; verdict: Verdict }) => changes.mark(given.lineId, given.verdict),
    onError: useToast().fail,
  });
  if (!place || target.part !== null || results.awaited) return null;

  const bar = [shared.column, shared.row, styles.bar, short && styles.short];
  if (!starred || (target.speakable && !spokenInRun(place.run, results.attempts))) {
    const last = place.reviewed.find((line) => line.lineId === place.run.justJudgedId);
    if (!last) return null;
    return (
      <View style={bar}>
        <LastVerdict line={last} onCorrect={() => mark({ lineId: last.lineId, verdict: 'got-it' })} />
      </View>
    );
  }
  if (handsFreeTry !== null) return null;

  const giving = (verdict: Verdict) => ({
    disabled: isPending,
    small: short,
    onPress: () => mark({ lineId, verdict }, { onSuccess: () => place.moveOn(lineId) }),
    style: shared.fill,
  });
  return (
    <View style={bar}>
      <Button label="Again" kind="danger" {...giving('again')} />
      <Button label="Got it" kind="success" {...giving('got-it')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  short: { paddingVertical: SPACE.xs },
  correction: { maxWidth: '55%' },
});
