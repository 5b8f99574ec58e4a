import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shared } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { useReviewChanges } from '../../../context/reviewChanges';
import { useToast } from '../../../context/toast';
import { describeDue, today, type Verdict } from '../../../features/review';
import { useStack } from '../../navigation/routes';

interface VerdictButtonsProps {
  lineId: string;
  /** Null on the last line of the review. */
  onNext: (() => void) | null;
}

/** Again and Got it. Either moves on to the next due line, or ends the review. */
export function VerdictButtons({ lineId, onNext }: VerdictButtonsProps): ReactElement {
  const navigation = useStack();
  const changes = useReviewChanges();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (verdict: Verdict) => changes.mark(lineId, verdict),
    onError: toast.fail,
    onSuccess: (review) => {
      if (review) toast.say(`Stage ${review.stage}. ${describeDue(review.nextDue, today())}.`);
    },
  });
  const mark = (verdict: Verdict): void =>
    mutate(verdict, { onSuccess: () => (onNext ?? navigation.goBack)() });

  return (
    <View style={shared.row}>
      <Button
        label="Again"
        kind="danger"
        disabled={isPending}
        onPress={() => mark('again')}
        style={shared.fill}
      />
      <Button
        label="Got it"
        kind="success"
        disabled={isPending}
        onPress={() => mark('got-it')}
        style={shared.fill}
      />
    </View>
  );
}
