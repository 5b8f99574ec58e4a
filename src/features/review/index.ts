export { describeDue, msUntilTomorrow, today } from './days';
export { groupFavourites, reviewQueue, type FavouriteGroup } from './favourites';
export { firstReview, isDue, LAST_STAGE, nextReview, type ReviewRecord, type Verdict } from './schedule';
