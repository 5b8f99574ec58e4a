import type { Day, Favourite, LineAddress } from '../../types/library';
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

/** The lines of one sitting: the chosen one, then every other that is due. */
export function reviewQueue(chosen: Favourite, favourites: Favourite[], day: Day): LineAddress[] {
  const others = favourites.filter(
    (favourite) => favourite.lineId !== chosen.lineId && isDue(favourite, day),
  );
  return [chosen, ...others].map(({ movieId, lineId }) => ({ movieId, lineId }));
}
