import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '../../../components/basics';
import { useWindowShape } from '../../../components/layout';
import type { LineWord } from '../../../features/attempts';
import { isTaking } from '../../../features/practice';
import type { Practice } from '../hooks/usePractice';
import { LineHint } from './line/LineHint';
import { AttemptsFold } from './result/AttemptsFold';
import { FixList } from './result/FixList';
import { ScoringNote } from './result/ScoringNote';

interface FeedbackProps {
  practice: Practice;
  attemptsOpen: boolean;
  onToggleAttempts: () => void;
  onWord: (word: LineWord) => void;
}

/** What stands under the line: what to do or to fix, and then the attempts. */
export function Feedback({ practice, attemptsOpen, onToggleAttempts, onWord }: FeedbackProps): ReactElement {
  const { session, phase, target, onShow, textHidden } = practice;
  const { attempts, shown, awaited, scoringIds } = practice.results;
  const { landscape } = useWindowShape();

  return (
    <>
      {onShow.kind === 'nothing' && (
        <View style={landscape && styles.middle}>
          {!awaited && <LineHint speakable={target.speakable} hidden={textHidden} />}
          {phase.name === 'recording' && (
            <Words colour="supporting" centred>
              Listening…
            </Words>
          )}
          {awaited && !isTaking(phase) && <ScoringNote />}
        </View>
      )}
      {onShow.kind === 'score' && <FixList text={target.text} score={onShow.score} onWord={onWord} />}
      {!isTaking(phase) && (
        <AttemptsFold
          attempts={attempts}
          shownId={onShow.kind === 'nothing' || awaited ? null : (shown?.id ?? null)}
          playingId={phase.name === 'replaying' && phase.replay.of === 'take' ? phase.replay.attemptId : null}
          scoringIds={scoringIds}
          open={attemptsOpen}
          onToggle={onToggleAttempts}
          onShow={session.showAttempt}
          onPlay={({ id }) => session.playTake(id)}
          onStop={session.stop}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
