import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { useFavourites } from '../../../context/libraryQueries';
import { nextInRun, reviewedInRun, type ReviewRun } from '../../../features/review';
import { useStack, type ScreenProps } from '../../navigation/routes';

/** The review that Practice was opened for, or null when it was opened on a movie's lines. */
export const useReviewRun = (): ReviewRun | null =>
  useRoute<ScreenProps<'Practice'>['route']>().params.review ?? null;

interface PlaceInReview {
  run: ReviewRun;
  /** No other line awaits a verdict. */
  isLast: boolean;
  /** This line has had its verdict. */
  reviewed: boolean;
  /** Opens the next line that awaits a verdict or, after the last, the summary. */
  moveOn(): void;
}

/** Where a line stands in the review, or null outside one. */
export function usePlaceInReview(lineId: string): PlaceInReview | null {
  const navigation = useStack();
  const run = useReviewRun();
  const favourites = useFavourites();

  return useMemo(() => {
    if (!run || !favourites) return null;
    const next = nextInRun(run, lineId, favourites);
    return {
      run,
      isLast: next === null,
      reviewed: reviewedInRun(run, favourites).some((line) => line.lineId === lineId),
      moveOn: () =>
        next ? navigation.setParams(next) : navigation.replace('ReviewSummary', { review: run }),
    };
  }, [navigation, run, favourites, lineId]);
}
