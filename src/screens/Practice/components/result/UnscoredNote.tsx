import type { ReactElement } from 'react';

import { Button } from '../../../../components/controls';
import { Banner } from '../../../../components/feedback';
import { UNSCORED_TITLES } from '../../../../features/attempts';
import type { UnscoredReason } from '../../../../types/library';

interface UnscoredNoteProps {
  reason: UnscoredReason;
  transcript: string;
  /** Whether its recording still exists. */
  kept: boolean;
  /** Why the engine failed, when that happened on this visit. */
  cause?: string;
  onScoreAgain: () => void;
}

/** Why a take has no score, and what to do next. */
export function UnscoredNote({
  reason,
  transcript,
  kept,
  cause,
  onScoreAgain,
}: UnscoredNoteProps): ReactElement {
  const detail = {
    'no-speech': 'Move closer to the microphone, and start speaking within three seconds.',
    'different-line': transcript ? `It sounded like “${transcript}”.` : 'No words could be made out.',
    unavailable: [cause, kept ? 'The take is kept, so you can score it later.' : 'Its recording was deleted.']
      .join(' ')
      .trim(),
  }[reason];

  return (
    <Banner tone="caution" title={UNSCORED_TITLES[reason]} detail={detail}>
      {reason === 'unavailable' && kept && <Button label="Score it now" small onPress={onScoreAgain} />}
    </Banner>
  );
}
