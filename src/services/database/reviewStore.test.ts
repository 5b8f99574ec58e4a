/** @jest-environment node */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { prepareDatabase } from '.';
import { fillMovie } from '../../../tests/fakes/library';
import { openSqlJs, openTestDatabase } from '../../../tests/fakes/sqlJsDatabase';

const AT_STAGE_2 = { stage: 2, nextDue: '2027-01-06', lastReviewed: '2027-01-02' };

let database, reviews, lineId;

beforeEach(async () => {
  database = await openTestDatabase();
  reviews = database.reviews;
  lineId = (await fillMovie(database, 'a')).id;
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12), advanceTimers: true });
});
afterEach(() => jest.useRealTimers());

test.each([2, 4])('%i taps on a star, however quick, leave its review as it was', async (length) => {
  await Promise.all(Array.from({ length }, () => reviews.toggleStar(lineId)));
  expect(await reviews.favourites()).toMatchObject([AT_STAGE_2]);
});

test('unstarring deletes the review, and a later star starts afresh', async () => {
  await reviews.toggleStar(lineId);
  expect(await reviews.favourites()).toEqual([]);
  expect(await reviews.mark(lineId, 'got-it')).toBeNull();
  jest.advanceTimersByTime(60_000);
  await reviews.toggleStar(lineId);
  expect(await reviews.favourites()).toMatchObject([{ stage: 0, nextDue: '2027-01-07', lastReviewed: null }]);
});

test('Undo brings a review back however late it comes, unless its line has gone', async () => {
  const removed = await reviews.toggleStar(lineId);
  jest.advanceTimersByTime(3_600_000);
  await reviews.save(removed);
  expect(await reviews.favourites()).toMatchObject([AT_STAGE_2]);

  await database.movies.remove('a');
  await reviews.save(removed);
  expect(await reviews.favourites()).toEqual([]);
});

test('Got it corrects a mistaken Again, even after a slip on the star', async () => {
  expect(await reviews.mark(lineId, 'again')).toMatchObject({ stage: 0, nextDue: '2027-01-07' });
  await reviews.toggleStar(lineId);
  await reviews.toggleStar(lineId);
  await reviews.mark(lineId, 'got-it');
  expect(await reviews.favourites()).toMatchObject([{ stage: 3, nextDue: '2027-01-13' }]);
});

test('a line that format version 1 raised today does not rise again', async () => {
  const sql = await openSqlJs(fs.readFileSync('tests/fixtures/library-v1.db'));
  const old = (await prepareDatabase(sql, randomUUID)).reviews;
  const [{ lineId }] = await old.favourites();
  jest.setSystemTime(new Date(2027, 0, 2, 12));
  expect(await old.mark(lineId, 'got-it')).toMatchObject(AT_STAGE_2);
});
