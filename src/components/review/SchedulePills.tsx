import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeDue, isDue } from '../../features/review';
import type { Day, Review } from '../../types/library';
import { Pill, shared } from '../basics';

/** A starred line's stage and due date. */
export function SchedulePills({ review, day }: { review: Review; day: Day }): ReactElement {
  return (
    <View style={shared.wrappingRow}>
      <Pill text={`Stage ${review.stage}`} tone="blue" />
      <Pill text={describeDue(review.nextDue, day)} tone={isDue(review, day) ? 'amber' : 'plain'} />
    </View>
  );
}
