import type { ReactElement } from 'react';

import { Button } from '../../../../components/controls';
import { Banner } from '../../../../components/feedback';
import { UNSCORED_TITLES } from '../../../../features/attempts';
import type { Attempt, UnscoredReason } from '../../../../types/library';

interface UnscoredBannerProps {
  attempt: Attempt;
  reason: UnscoredReason;
  /** Why the engine failed, when that happened on this visit. */
  cause: string | undefined;
  onScoreAgain: () => void;
  onRetry: () => void;
}

/** Why a take has no score, and what to do next. */
export function UnscoredBanner({
  attempt,
  reason,
  cause,
  onScoreAgain,
  onRetry,
}: UnscoredBannerProps): ReactElement {
  const kept = attempt.audioPath !== null;
  const detail = {
    'no-speech': 'Move closer to the microphone, and start speaking within three seconds.',
    'different-line': attempt.transcript
      ? `It sounded like “${attempt.transcript}”.`
      : 'No words could be made out.',
    unavailable: [cause, kept ? 'The take is kept, so you can score it later.' : 'Its recording was deleted.']
      .join(' ')
      .trim(),
  }[reason];

  return (
    <Banner tone="caution" title={UNSCORED_TITLES[reason]} detail={detail}>
      {reason === 'unavailable' && kept && <Button label="Score it now" small onPress={onScoreAgain} />}
      <Button label="Retry" icon="refresh" kind="outline" small onPress={onRetry} />
    </Banner>
  );
}
