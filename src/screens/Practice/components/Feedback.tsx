import type { ReactElement } from 'react';

import { Banner } from '../../../components/feedback';
import type { LineWord } from '../../../features/attempts';
import { cutShortBy, isTaking } from '../../../features/practice';
import type { Practice } from '../hooks/usePractice';
import { LineHint } from './line/LineHint';
import { AttemptsFold } from './result/AttemptsFold';
import { FixList } from './result/FixList';
import { ScoringNote } from './result/ScoringNote';
import { UnscoredNote } from './result/UnscoredNote';

interface FeedbackProps {
  practice: Practice;
  attemptsOpen: boolean;
  onToggleAttempts: () => void;
  onWord: (word: LineWord) => void;
}

const CUT_SHORT = {
  pause: {
    title: 'A pause ended the take early',
    detail: 'Recording stops after 3 seconds of silence, so the rest of the line was not heard.',
  },
  limit: {
    title: 'Time ran out before you finished',
    detail: 'Start a little sooner, or tap a word and practise its phrase first.',
  },
};

/** What stands under the line: what to fix, or why there is no score, and then the attempts. */
export function Feedback({ practice, attemptsOpen, onToggleAttempts, onWord }: FeedbackProps): ReactElement {
  const { session, phase, target, onShow, textHidden } = practice;
  const { attempts, shown, awaited, cause, scoringIds } = practice.results;
  const cutShort = shown && !awaited && onShow.kind !== 'nothing' && cutShortBy(shown, target.text);

  return (
    <>
      {cutShort && <Banner tone="note" {...CUT_SHORT[cutShort]} />}
      {onShow.kind === 'nothing' && !awaited && <LineHint speakable={target.speakable} hidden={textHidden} />}
      {onShow.kind === 'nothing' && awaited && !isTaking(phase) && <ScoringNote />}
      {onShow.kind === 'score' && <FixList text={target.text} score={onShow.score} onWord={onWord} />}
      {onShow.kind === 'unscored' && (
        <UnscoredNote
          reason={onShow.reason}
          transcript={onShow.attempt.transcript}
          kept={onShow.attempt.audioPath !== null}
          cause={cause}
          onScoreAgain={() => session.scoreAgain(onShow.attempt.id)}
        />
      )}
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
