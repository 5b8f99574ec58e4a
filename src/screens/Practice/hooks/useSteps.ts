import { useMemo } from 'react';

import { findWrittenWords } from '../../../features/wording/writtenWords';
import type { Line, LineAddress } from '../../../types/library';
import { useStack } from '../../navigation/routes';
import { usePlaceInReview } from '../review/useReviewRun';

export interface Steps {
  /** Counts from 1. */
  position: number;
  total: number;
  /** Null at either end. */
  previous: (() => void) | null;
  next: (() => void) | null;
}

function nearestSpoken(lines: Line[], from: number, direction: 1 | -1): LineAddress | undefined {
  for (let index = from + direction; lines[index]; index += direction) {
    const { id, movieId, textEn } = lines[index];
    if (findWrittenWords(textEn).length > 0) return { movieId, lineId: id };
  }
  return undefined;
}

/** Where previous and next lead: through the review, or the movie's lines that have words to say. */
export function useSteps(lines: Line[], line: Line): Steps {
  const navigation = useStack();
  const review = usePlaceInReview(line.id);

  return useMemo(() => {
    const opening = (address: LineAddress | undefined): Steps['next'] =>
      address ? () => navigation.setParams(address) : null;

    if (!review) {
      return {
        position: line.index + 1,
        total: lines.length,
        previous: opening(nearestSpoken(lines, line.index, -1)),
        next: opening(nearestSpoken(lines, line.index, 1)),
      };
    }
    const isOpen = ({ lineId }: LineAddress): boolean => lineId === line.id;
    const onlyOneLeft = review.isLast && line.starred && !review.reviewed.some(isOpen);
    return {
      position: review.run.lines.findIndex(isOpen) + 1,
      total: review.run.lines.length,
      previous: review.moveBack,
      next: onlyOneLeft ? null : () => review.moveOn(),
    };
  }, [navigation, lines, line, review]);
}
