import type { Day, Favourite } from '../../types/library';
import { countOf } from '../format';
import { describeDay } from './days';
import { isDue } from './schedule';

export interface FavouriteGroup {
  /** Null for the lines due today, which come from any movie. */
  movieId: string | null;
  title: string;
  favourites: Favourite[];
}

/** "Due today" first, then each movie's other starred lines, all in the order given. */
export function groupFavourites(favourites: Favourite[], day: Day): FavouriteGroup[] {
  const groups = new Map<string | null, FavouriteGroup>([
    [null, { movieId: null, title: 'Due today', favourites: [] }],
  ]);
  for (const favourite of favourites) {
    const movieId = isDue(favourite, day) ? null : favourite.movieId;
    const group = groups.get(movieId) ?? { movieId, title: favourite.movieTitle, favourites: [] };
    group.favourites.push(favourite);
    groups.set(movieId, group);
  }
  return [...groups.values()].filter((group) => group.favourites.length > 0);
}

/** When the next review falls and how long it is, as a sentence. Null with no favourites. */
export function describeNextReview(favourites: Favourite[], day: Day): string | null {
  const [earliest] = favourites.map(({ nextDue }) => nextDue).sort();
  if (!earliest) return null;
  const next = earliest < day ? day : earliest;
  const count = favourites.filter((favourite) => isDue(favourite, next)).length;
  return `Next review: ${countOf(count, 'line')} ${describeDay(next, day)}.`;
}
