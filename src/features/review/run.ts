import type { Attempt, Day, Favourite, LineAddress } from '../../types/library';
import { isDue, type Verdict } from './schedule';

/** One review, from the chosen line to the last that is due. How far it has got is read from the favourites. */
export interface ReviewRun {
  day: Day;
  startedAt: string;
  lines: LineAddress[];
  /** The line whose verdict led to the open one, if one did. */
  justJudgedId?: string;
}

export interface ReviewedLine extends Favourite {
  verdict: Verdict;
}

/** Reviews the chosen line, then every other that is due. */
export function startRun(chosen: Favourite, favourites: Favourite[], day: Day): ReviewRun {
  const others = favourites.filter(
    (favourite) => favourite.lineId !== chosen.lineId && isDue(favourite, day),
  );
  const lines = [chosen, ...others].map(({ movieId, lineId }) => ({ movieId, lineId }));
  return { day, startedAt: new Date().toISOString(), lines };
}

const hasVerdict = ({ lastReviewed }: Favourite, run: ReviewRun): boolean =>
  lastReviewed !== null && lastReviewed >= run.day;

function stillStarred(lines: LineAddress[], favourites: Favourite[]): Favourite[] {
  const byLine = new Map(favourites.map((favourite) => [favourite.lineId, favourite]));
  return lines.flatMap(({ lineId }) => byLine.get(lineId) ?? []);
}

/** The next line that awaits a verdict, coming round to any that were skipped. Null when no other does. */
export function nextInRun(run: ReviewRun, lineId: string, favourites: Favourite[]): LineAddress | null {
  const index = run.lines.findIndex((line) => line.lineId === lineId);
  const others = [...run.lines.slice(index + 1), ...run.lines.slice(0, index)];
  const next = stillStarred(others, favourites).find((favourite) => !hasVerdict(favourite, run));
  return next ? { movieId: next.movieId, lineId: next.lineId } : null;
}

/** The run's lines that have a verdict. Only Again leaves a reviewed line at stage 0. */
export const reviewedInRun = (run: ReviewRun, favourites: Favourite[]): ReviewedLine[] =>
  stillStarred(run.lines, favourites)
    .filter((favourite) => hasVerdict(favourite, run))
    .map((favourite) => ({ ...favourite, verdict: favourite.stage === 0 ? 'again' : 'got-it' }));

/** Whether one of a line's attempts was made during the run and had speech in it, scored or not. */
export const spokenInRun = (run: ReviewRun, attempts: Attempt[]): boolean =>
  attempts.some(
    ({ createdAt, unscoredReason }) => createdAt >= run.startedAt && unscoredReason !== 'no-speech',
  );
