import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shared } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { useReviewChanges } from '../../../context/reviewChanges';
import { useToast } from '../../../context/toast';
import { describeDue, spokenInRun, today, type Verdict } from '../../../features/review';
import { findWrittenWords } from '../../../features/wording/writtenWords';
import type { Attempt, Line } from '../../../types/library';
import { usePlaceInReview } from './useReviewRun';

interface VerdictButtonsProps {
  line: Line;
  /** Those of the whole line. */
  attempts: Attempt[];
}

/** Again and Got it, once a line under review has been said. Either one moves the review on. */
export function VerdictButtons({ line, attempts }: VerdictButtonsProps): ReactElement | null {
  const place = usePlaceInReview(line.id);
  const changes = useReviewChanges();
  const toast = useToast();

  async function mark(verdict: Verdict): Promise<void> {
    const review = await changes.mark(line.id, verdict);
    // The summary says all this, and can change any verdict.
    if (!review || place?.isLast) return toast.close();
    const correction = { label: 'Change to Got it', onPress: () => void mark('got-it').catch(toast.fail) };
    toast.say(
      `Stage ${review.stage}. ${describeDue(review.nextDue, today())}.`,
      verdict === 'again' ? correction : undefined,
    );
  }

  const { mutate, isPending } = useMutation({ mutationFn: mark, onError: toast.fail });

  if (!place || !line.starred) return null;
  const nothingToSay = findWrittenWords(line.textEn).length === 0;
  if (!nothingToSay && !spokenInRun(place.run, attempts)) return null;

  const giving = (verdict: Verdict) => ({
    disabled: isPending,
    onPress: () => mutate(verdict, { onSuccess: place.moveOn }),
    style: shared.fill,
  });
  return (
    <View style={shared.row}>
      <Button label="Again" kind="danger" {...giving('again')} />
      <Button label="Got it" kind="success" {...giving('got-it')} />
    </View>
  );
}
