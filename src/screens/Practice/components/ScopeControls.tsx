import type { ReactElement } from 'react';

import { Words } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { WHOLE_LINE } from '../../../features/practice';
import type { Practice } from '../hooks/usePractice';

/** The way back from a word, a phrase or joined lines. */
export function ReturnToLine({ practice }: { practice: Practice }): ReactElement | null {
  const { target, scope, session } = practice;
  if (target.part === null) return null;
  return (
    <Button
      label={scope.words ? 'Back to the line' : 'Back to one line'}
      icon="return-up-back"
      kind="tinted"
      small
      onPress={() => session.practise(scope.words ? { ...scope, words: null } : WHOLE_LINE)}
    />
  );
}

/** What stands under a whole line: why the film cannot play it, and the offer to finish its sentence. */
export function LineNotes({
  practice,
  hasFilm,
}: {
  practice: Practice;
  hasFilm: boolean;
}): ReactElement | null {
  const { target, scope, joinable, session } = practice;
  if (scope.words) return null;
  return (
    <>
      {hasFilm && !target.range && (
        <Words type="supporting" colour="red" centred>
          This subtitle lies outside the video. Check the subtitle timing.
        </Words>
      )}
      {joinable && (
        <Button
          label="Join with next line"
          icon="link"
          kind="plain"
          small
          onPress={() => session.practise({ lineCount: scope.lineCount + 1, words: null })}
        />
      )}
    </>
  );
}
