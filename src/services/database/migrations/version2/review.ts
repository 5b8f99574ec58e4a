export const REVIEW = `
  ALTER TABLE reviews ADD COLUMN stageBefore INTEGER NOT NULL DEFAULT 0;
  UPDATE reviews SET stageBefore = max(stage - 1, 0);
  CREATE TABLE playerPlaces (
    movieId TEXT PRIMARY KEY NOT NULL REFERENCES movies ON DELETE CASCADE,
    inAll INTEGER NOT NULL,
    inStarred INTEGER NOT NULL
  ) WITHOUT ROWID;`;
