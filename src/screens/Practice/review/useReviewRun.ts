import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { useFavourites } from '../../../context/libraryQueries';
import { nextInRun, reviewedInRun, type ReviewedLine, type ReviewRun } from '../../../features/review';
import type { LineAddress } from '../../../types/library';
import { useStack, type ScreenProps } from '../../navigation/routes';

/** The review that Practice was opened for, or null when it was opened on a movie's lines. */
export const useReviewRun = (): ReviewRun | null =>
  useRoute<ScreenProps<'Practice'>['route']>().params.review ?? null;

interface PlaceInReview {
  run: ReviewRun;
  /** No other line awaits a verdict. */
  isLast: boolean;
  /** The lines that have had their verdict. */
  reviewed: ReviewedLine[];
  /** Opens the next line that awaits a verdict or, after the last, the summary. */
  moveOn(justJudgedId?: string): void;
  /** Opens the line before this one in the review. Null at its first. */
  moveBack: (() => void) | null;
}

/** Where a line stands in the review, or null outside one. */
export function usePlaceInReview(lineId: string): PlaceInReview | null {
  const navigation = useStack();
  const run = useReviewRun();
  const favourites = useFavourites();

  return useMemo(() => {
    if (!run || !favourites) return null;
    const next = nextInRun(run, lineId, favourites);
    const previous = run.lines[run.lines.findIndex((line) => line.lineId === lineId) - 1];
    const open = (address: LineAddress, justJudgedId?: string): void =>
      navigation.setParams({ ...address, review: { ...run, justJudgedId } });
    return {
      run,
      isLast: next === null,
      reviewed: reviewedInRun(run, favourites),
      moveOn: (justJudgedId) =>
        next ? open(next, justJudgedId) : navigation.replace('ReviewSummary', { review: run }),
      moveBack: previous ? () => open(previous) : null,
    };
  }, [navigation, run, favourites, lineId]);
}
