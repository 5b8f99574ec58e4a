import type { ReactElement } from 'react';

import type { LineWord } from '../../../features/attempts';
import type { Scope, Speaker } from '../../../features/practice';
import type { WordGuide } from '../../../types/scoring';
import type { Practice } from '../hooks/usePractice';
import { WordSheet } from './result/WordSheet';

export interface TappedWord {
  word: LineWord;
  /** The take that its result came from, if that can be played. */
  attemptId: string | null;
}

interface OpenWordProps extends TappedWord {
  practice: Practice;
  guides: WordGuide[] | undefined;
  onClose: () => void;
}

/** A word's sheet, joined to the session. An extra word is in no target, so only the learner can say it. */
export function OpenWord({ practice, word, attemptId, guides, onClose }: OpenWordProps): ReactElement {
  const { session, phase } = practice;
  const { position, result } = word;
  const around = position === null ? null : session.aroundWord(position);
  const window = result?.window;

  const sayingIt = (speaker: Speaker): (() => void) | null =>
    around && (() => session.playWord(around.word, speaker));

  function practise(scope: Scope): void {
    onClose();
    session.practise(scope);
  }

  return (
    <WordSheet
      word={word}
      guide={(position !== null && guides?.[position]) || null}
      hear={{
        actor: around?.word.range ? sayingIt('actor') : null,
        voice: sayingIt('voice'),
        you: window && attemptId ? () => session.playOwnWord(attemptId, window) : null,
      }}
      playing={phase.name === 'replaying' && phase.replay.of === 'word' ? phase.replay.by : null}
      practise={(around?.drills ?? []).map(({ text, scope }) => ({ text, onPress: () => practise(scope) }))}
      onStop={session.stop}
      onClose={onClose}
    />
  );
}
