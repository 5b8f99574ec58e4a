import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { announceOnIos, shared, Words } from '../../../../components/basics';
import { COLOURS, SPACE } from '../../../../constants/theme';
import { useAttempt, useAttempts } from '../../../../context/libraryQueries';
import { bestBefore, summariseAttempt } from '../../../../features/attempts';
import type { Replay } from '../../hooks/useReplay';
import type { Scoring } from '../../hooks/useScoring';
import { AttemptList } from './AttemptList';
import { Invitation } from './Invitation';
import { ScoreCard } from './ScoreCard';
import { UnscoredBanner } from './UnscoredBanner';

interface ResultPanelProps {
  lineId: string;
  speakable: boolean;
  shownId: string | null;
  scoring: Scoring;
  replay: Replay;
  onShow: (attemptId: string) => void;
  onRetry: () => void;
}

/** The result of the chosen attempt, above the line's past attempts. */
export function ResultPanel({
  lineId,
  speakable,
  shownId,
  scoring,
  replay,
  onShow,
  onRetry,
}: ResultPanelProps): ReactElement {
  const state = shownId === null ? null : scoring.stateOf(shownId);
  const attempts = useAttempts(lineId) ?? [];
  const attempt = useAttempt(state?.working ? null : shownId);

  const summary = attempt ? summariseAttempt(attempt) : undefined;
  useEffect(() => announceOnIos(summary), [summary, attempt?.id]);

  return (
    <View style={[shared.stack, shared.grow]}>
      <Words aria-live="polite" style={styles.forScreenReaders}>
        {summary}
      </Words>
      {!state && <Invitation speakable={speakable} />}
      {state?.working && (
        <View style={[shared.card, shared.row, shared.centred, styles.note]}>
          <ActivityIndicator color={COLOURS.blueFill} aria-hidden />
          <Words colour="supporting">Scoring…</Words>
        </View>
      )}
      {attempt?.score && (
        <ScoreCard
          key={attempt.id}
          attempt={attempt}
          score={attempt.score}
          earlierBest={bestBefore(attempt, attempts)}
          replay={replay}
          onRetry={onRetry}
        />
      )}
      {attempt?.unscoredReason && state?.working === false && (
        <UnscoredBanner
          attempt={attempt}
          reason={attempt.unscoredReason}
          cause={state.cause}
          onScoreAgain={() => scoring.scoreAgain(attempt)}
          onRetry={onRetry}
        />
      )}
      <AttemptList key={lineId} attempts={attempts} shownId={shownId} onShow={onShow} onPlay={replay.take} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.l },
  forScreenReaders: { color: COLOURS.clear, height: 1, overflow: 'hidden', position: 'absolute', width: 1 },
});
