import type { ReactElement } from 'react';

import { Banner } from '../../../components/feedback';
import { cutShortBy } from '../../../features/practice';
import type { Practice } from '../hooks/usePractice';
import { UnscoredNote } from './result/UnscoredNote';

const CUT_SHORT = {
  pause: { title: 'A pause ended the take early', detail: 'Recording stops after 3 seconds of silence.' },
  limit: { title: 'Time ran out before you finished', detail: 'Start sooner, or practise a phrase first.' },
};

/** Why the take on show has no score, or a lower one than it might have. It leads its column, to be in view. */
export function TakeNotice({ practice }: { practice: Practice }): ReactElement | null {
  const { session, target, onShow } = practice;
  const { shown, awaited, cause } = practice.results;
  if (!shown || awaited || onShow.kind === 'nothing') return null;

  const cutShort = cutShortBy(shown, target.text);
  return (
    <>
      {cutShort && <Banner tone="note" {...CUT_SHORT[cutShort]} />}
      {shown.unscoredReason && (
        <UnscoredNote
          reason={shown.unscoredReason}
          transcript={shown.transcript}
          kept={shown.audioPath !== null}
          cause={cause}
          onScoreAgain={() => session.scoreAgain(shown.id)}
        />
      )}
    </>
  );
}
