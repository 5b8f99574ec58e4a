import { useMemo } from 'react';

import { findWrittenWords } from '../../../features/wording/writtenWords';
import type { Line, LineAddress } from '../../../types/library';
import { useStack } from '../../navigation/routes';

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

/** Where previous and next lead: through the review queue, or the movie's lines that have words to say. */
export function useSteps(lines: Line[], line: Line, reviewQueue: LineAddress[] | undefined): Steps {
  const navigation = useStack();
  return useMemo(() => {
    const index = reviewQueue ? reviewQueue.findIndex(({ lineId }) => lineId === line.id) : line.index;
    const step = (direction: 1 | -1): (() => void) | null => {
      const address = reviewQueue ? reviewQueue[index + direction] : nearestSpoken(lines, index, direction);
      return address ? () => navigation.setParams(address) : null;
    };
    return { position: index + 1, total: (reviewQueue ?? lines).length, previous: step(-1), next: step(1) };
  }, [navigation, lines, line, reviewQueue]);
}
