export const aMovie = (id, more = {}) => ({
  id,
  title: `Movie ${id}`,
  videoPath: `videos/${id}.mp4`,
  videoFormat: 'mp4',
  durationMs: 60_000,
  audioTrack: 1,
  subtitleFormat: 'smi',
  subtitleOffsetMs: 0,
  isSample: false,
  hasKorean: true,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...more,
});

export const LINES = [
  { startMs: 1000, endMs: 2000, textEn: "I'll be back.", textKo: '다시 올게.' },
  { startMs: 3000, endMs: 4000, textEn: `"; DROP TABLE lines; -- <b>it's</b> \\n 100% ?1 🎬`, textKo: null },
  { startMs: 5000, endMs: 6000, textEn: '1984', textKo: null },
];

export const SCORE = {
  overall: 43,
  delivery: {
    pace: null,
    tips: [{ kind: 'flat', at: null }],
    melody: Array(3).fill({ actor: [], user: [] }),
  },
  words: [
    { expected: "I'll", heard: null, status: 'missing', confidence: 0, window: null, finding: null },
    {
      expected: null,
      heard: 'um',
      status: 'extra',
      confidence: 0.75,
      window: { startMs: 0, endMs: 90 },
      finding: null,
    },
    {
      expected: 'be',
      heard: 'be',
      status: 'correct',
      confidence: 1,
      window: { startMs: 90, endMs: 250 },
      finding: null,
    },
    {
      expected: 'back',
      heard: 'bag',
      status: 'mispronounced',
      confidence: 0.25,
      window: { startMs: 250, endMs: 600 },
      finding: { kind: 'worded', hint: 'back sounded like bag' },
    },
  ],
  stress: {
    source: 'actor',
    match: 100,
    points: [
      { expected: 0, user: null },
      { expected: 0, user: 0 },
      { expected: 1, user: 1 },
    ],
  },
};

export const SCORED = { outcome: 'scored', transcript: 'um be bag', ...SCORE };
export const READING_SOURCE = { engineVersion: '1', audioTrack: 1, text: LINES[0].textEn };
export const READING = { words: null, times: { startMs: 1000, endMs: 2000 }, isSettled: true };
export const PLAYER_SETTINGS = { scope: 'starred', perLineRepeats: 3, listRepeats: 2 };

/** Gives a movie something in every table, and returns its first line. */
export async function fillMovie(database, id) {
  await database.movies.add(aMovie(id), LINES);
  const [line] = await database.lines.list(id);
  const take = { id: `${id}-take`, lineId: line.id, audioPath: `takes/${id}.wav`, durationMs: 900 };
  await database.attempts.add({ ...take, createdAt: '2027-01-02T00:00:00.000Z' });
  await database.attempts.saveResult(take.id, SCORED);
  await database.reviews.save({
    lineId: line.id,
    stage: 2,
    nextDue: '2027-01-06',
    lastReviewed: '2027-01-02',
  });
  await database.playerPlaces.save(id, { all: 2, starred: 0 });
  await database.movies.savePlayerSettings(id, PLAYER_SETTINGS);
  await database.actorReadings.save(line.id, READING_SOURCE, READING);
  await database.timings.change(id, () => ({ isAnnounced: true }));
  return line;
}

/** The number of rows in each table. */
export async function countRows({ sql }) {
  const tables = await sql.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'");
  const counts = {};
  for (const { name } of tables)
    counts[name] = (await sql.getAllAsync(`SELECT count(*) AS n FROM ${name}`))[0].n;
  return counts;
}
