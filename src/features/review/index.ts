export { describeDue, msUntilTomorrow, today } from './days';
export { describeNextReview, groupFavourites, type FavouriteGroup } from './favourites';
export { nextInRun, reviewedInRun, spokenInRun, startRun, type ReviewedLine, type ReviewRun } from './run';
export { firstReview, isDue, nextReview, type ReviewRecord, type Verdict } from './schedule';
